import type { RecordKey } from './kind';

/** What an import brings waits for any undoing, or the server would find that it has it already. */
export const UNDOING: RecordKey = 'import:undoing';

/** None for a record that no import brings. */
export function parentsOfCopy({ importId }: { importId?: string | null }): RecordKey[] {
  return importId ? [`import:${importId}`, UNDOING] : [];
}
