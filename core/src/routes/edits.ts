import type { RouteFacts } from './schema';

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
