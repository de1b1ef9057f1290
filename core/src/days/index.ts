export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MIDNIGHT = 'T00:00:00.000Z';

/** Kiritimati, at UTC+14, is the first place to begin each day. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

function utcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** The calendar day on this device's own clock. */
export function localDay(moment: Date): string {
  return utcDay(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));
}

/** Stands in an instant's place where only the day is told. */
export function asInstant(day: string): string {
  return day + MIDNIGHT;
}

/** The day on which an instant fell by this device's clock, or the day that it stands for. */
export function dayOf(instant: string): string {
  return instant.endsWith(MIDNIGHT) ? instant.slice(0, 10) : localDay(new Date(instant));
}

/** The latest day that has begun anywhere on Earth. Later days are in everyone's future. */
export function latestDay(now: Date): string {
  return utcDay(now.getTime() + EARLIEST_ZONE_MS);
}

export function shiftDay(day: string, days: number): string {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

/** Takes days or instants. The count is whole only between two days. */
export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** A comparer for `sort`. The key begins with a day or an instant, and its end settles ties. */
export function latestFirst<Item>(keyOf: (item: Item) => string): (a: Item, b: Item) => number {
  return (a, b) => {
    const [first, second] = [keyOf(a), keyOf(b)];

    return Number(first < second) - Number(first > second);
  };
}
