import { metresBetween } from './distance';
import { parkingOf, SAME_PARKING_M } from './parking';
import type { Closure, RouteFacts } from './schema';

type Times = Partial<Pick<RouteFacts, 'approachMin' | 'descentMin' | 'dayMin'>>;

/** The time that gives way, so that the stages add up to the day: an estimate before a report. */
function refitted(facts: RouteFacts): Times {
  const { approachMin, durationMin, descentMin, dayMin, estimated } = facts;
  if (durationMin === null) return {};

  const stagesMin = (approachMin ?? 0) + durationMin + (descentMin ?? 0);

  if (approachMin === null || descentMin === null) {
    return dayMin !== null && dayMin <= stagesMin ? { dayMin: null } : {};
  }
  if (dayMin === stagesMin) return {};

  const walk = (['descentMin', 'approachMin'] as const).find((name) => estimated.includes(name));
  if (!walk || dayMin === null || estimated.includes('dayMin')) return { dayMin: stagesMin };

  const walkMin = { approachMin, descentMin }[walk];
  const leftMin = walkMin + dayMin - stagesMin;

  // An estimate is seldom out by half. Past that, it is the day that was too short.
  return leftMin >= walkMin / 2 ? { [walk]: leftMin } : { dayMin: stagesMin };
}

function parksElsewhere(before: RouteFacts, after: RouteFacts): boolean {
  const [from, to] = [before, after].map(parkingOf);

  return !!from && (!to || metresBetween(from, to) > SAME_PARKING_M);
}

/**
 * A moderator's fact beats every other, and no longer counts as coming from anywhere else.
 * The facts that hang on it follow.
 */
export function withEdits<Facts extends RouteFacts>(
  facts: Facts,
  edits: Partial<RouteFacts>,
): Facts {
  const edited = { ...facts, ...edits };
  const times = 'durationMin' in edits ? refitted(edited) : {};
  const changes = {
    ...edits,
    ...times,
    ...(parksElsewhere(facts, edited) && { parkingName: null }),
  };

  const unchanged = (names: string[]): string[] => names.filter((name) => !(name in changes));
  const workedOut = Object.entries(times).flatMap(([name, minutes]) => (minutes ? name : []));

  return {
    ...facts,
    ...changes,
    reported: unchanged(facts.reported),
    measured: unchanged(facts.measured),
    estimated: [...unchanged(facts.estimated), ...workedOut],
    modelLabelled: unchanged(facts.modelLabelled),
  };
}

/**
 * Whether a catalogue's closure beats what a moderator set or lifted, because it was checked after
 * that. One for a season does not replace one that lasts, or the route would seem to reopen.
 */
export function outranks(
  bundled: Closure | null,
  edited: Closure | null,
  settledOn: string,
): boolean {
  if (!bundled || bundled.checkedOn <= settledOn) return false;

  return !edited || !bundled.from || edited.from !== undefined;
}
