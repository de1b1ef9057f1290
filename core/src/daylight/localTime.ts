import { DAY_MIN, readClockTime } from './clock';
import { type Place, timeZoneOf } from './zones';

// The mountain's own clocks, wherever the phone is. Where they are not known, the phone's stand in.

export const MINUTE_MS = 60_000;

/** Formatters are slow to make, so they are kept. */
const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * How far the clocks are ahead of UTC, which in Europe they are never behind. Hermes formats a time
 * in any zone, but cannot be relied on for the zone's offset, which `@date-fns/tz` asks it for. So
 * this reads the time as it is written.
 */
function offsetMs(place: Place, instant: number): number {
  const timeZone = timeZoneOf(place);
  if (!timeZone) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;

  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  clocks.set(timeZone, clock);

  const inUtc = Math.floor(instant / MINUTE_MS) % DAY_MIN;

  return ((Number(readClockTime(clock.format(instant))) - inUtc + DAY_MIN) % DAY_MIN) * MINUTE_MS;
}

/** The calendar day at a place. */
export function dayAt(place: Place, instant: number): string {
  return new Date(instant + offsetMs(place, instant)).toISOString().slice(0, 10);
}

/** The time at a place, in minutes after midnight: that of `day`, if one is given. */
export function clockAt(place: Place, instant: number, day = dayAt(place, instant)): number {
  return Math.floor((instant + offsetMs(place, instant) - Date.parse(day)) / MINUTE_MS);
}

/** The instant at which a place's clocks show a time. Past 24:00 it runs into the next day. */
export function instantAt(place: Place, day: string, time: number): number {
  const asIfUtc = Date.parse(day) + time * MINUTE_MS;

  // Asked twice, since the clocks may change between the first guess and the answer.
  return asIfUtc - offsetMs(place, asIfUtc - offsetMs(place, asIfUtc));
}
