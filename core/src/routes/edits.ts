import { consequencesOf } from './consequences';
import { timesAfter } from './editedTimes';
import type { Closure, RouteFacts } from './schema';

/**
 * A moderator's fact beats every other, and no longer counts as coming from anywhere else.
 * The facts that hang on it follow.
 */
export function withEdits<Facts extends RouteFacts>(
  facts: Facts,
  edits: Partial<RouteFacts>,
): Facts {
  const times = timesAfter(facts, edits);
  const changes = { ...consequencesOf(facts, { ...facts, ...edits }), ...times, ...edits };

  const unchanged = (names: string[]): string[] => names.filter((name) => !(name in changes));
  const workedOut = Object.entries(times).flatMap(([name, minutes]) =>
    minutes && !(name in edits) ? name : [],
  );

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
