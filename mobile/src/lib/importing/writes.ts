import { type Logbook, planOf, type ReviewItem } from '@cengia/core/importing';
import { IMPORT_NAME_MAX } from '@cengia/core/imports';

import type { Write } from '@/src/lib/sync/kinds';

interface Options {
  name: string;
  logbook: Logbook;
  today: string;
  newId: () => string;
}

/** A reviewed import as a few writes, however long it is. */
export function writesOfImport(
  items: ReviewItem[],
  { name, logbook, today, newId }: Options,
): Write[] {
  const { batches, datedTicks } = planOf(items, logbook, today, newId);
  const id = newId();

  return [
    { kind: 'createImport', payload: { id, name: name.slice(0, IMPORT_NAME_MAX), datedTicks } },
    ...batches.map((batch, part): Write => ({
      kind: 'importClimbs',
      payload: { ...batch, importId: id, part },
    })),
  ];
}
