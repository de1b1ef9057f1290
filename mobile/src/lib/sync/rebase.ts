import { and, eq, isNull, sql as raw } from 'drizzle-orm';

import type { Draft } from './draft';
import { kindOf } from './kinds';
import { loadWrites } from './pendingWrites';
import { records } from './tables';

/** Works out afresh what screens show: the server's records, with each pending write on top. */
export async function rebase(draft: Draft, userId: string): Promise<void> {
  const { sql } = draft;

  const reset = await sql
    .update(records)
    .set({ shown: records.confirmed })
    .where(raw`${records.shown} is not ${records.confirmed}`)
    .returning({ type: records.type });
  for (const { type } of reset) draft.touched.add(type);

  for (const write of await loadWrites(sql)) {
    await kindOf(write).apply(write.payload, draft, { userId, createdAt: write.createdAt });
  }

  // One that the server has deleted keeps its row, to tell a restored server of that.
  const neverPulled = and(eq(records.seq, 0), isNull(records.restored));
  await sql
    .delete(records)
    .where(and(isNull(records.shown), isNull(records.confirmed), neverPulled));
}
