import type { OwnRecord, RecordType } from '@cengia/core/sync';
import { and, eq } from 'drizzle-orm';

import { rebase } from './rebase';
import type { OwnStore } from './store';
import { records } from './tables';

/** Takes a record from the reply to a call, ahead of the pull that would bring it. */
export function keepReply<Type extends RecordType>(
  store: OwnStore,
  type: Type,
  id: string,
  record: OwnRecord<Type>,
): Promise<void> {
  return store.change(async (draft) => {
    await draft.sql
      .update(records)
      .set({ confirmed: JSON.stringify(record) })
      .where(and(eq(records.type, type), eq(records.id, id)));
    await rebase(draft, store.memberId);
  });
}
