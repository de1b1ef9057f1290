import type { Closure, RouteFacts } from './schema';

/** A moderator's fact beats every other, and no longer counts as coming from anywhere else. */
export function withEdits<Facts extends RouteFacts>(
  facts: Facts,
  edits: Partial<RouteFacts>,
): Facts {
  const unedited = (names: string[]): string[] => names.filter((name) => !(name in edits));

  return {
    ...facts,
    ...edits,
    reported: unedited(facts.reported),
    measured: unedited(facts.measured),
    estimated: unedited(facts.estimated),
    modelLabelled: unedited(facts.modelLabelled),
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
