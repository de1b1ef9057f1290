import { parseRecord } from '@cengia/core/sync';
import { and, isNotNull, min, ne } from 'drizzle-orm';

import type { Draft } from './draft';
import { kindOf, writeNames } from './kinds';
import type { LostRecords } from './kinds/kind';
import { pendingWrites } from './pendingWrites';
import { savePosition } from './position';
import { addWrite, UNTRIED } from './queue';
import type { OwnStore } from './store';
import { records } from './tables';

/**
 * The server has gone back to a backup, and has been pulled from start to end. Queues again
 * whatever this phone has and it has not.
 */
export async function resendLost(store: OwnStore, draft: Draft, epoch: number): Promise<void> {
  const { sql } = draft;
  const isLost = and(
    isNotNull(records.confirmed),
    ne(records.epoch, epoch),
    ne(records.type, 'me'),
  );
  const rows = await sql.select().from(records).where(isLost).orderBy(records.seq);

  const lost: LostRecords = (type) =>
    rows
      .filter((row) => row.type === type)
      .map((row) => parseRecord(type, JSON.parse(String(row.confirmed))));

  const writes = writeNames.flatMap((kind) => {
    const payloads = kindOf({ kind }).resend?.(lost, store.memberId) ?? [];

    return payloads.map((payload) => ({ kind, payload }));
  });

  // They go ahead of the queue, whose writes may build on them.
  const [first] = await sql.select({ seq: min(pendingWrites.seq) }).from(pendingWrites);
  const start = (first?.seq ?? 0) - writes.length;
  for (const [index, write] of writes.entries()) {
    await addWrite(store, draft, { ...write, seq: start + index });
  }

  // Delivered writes too: the backup may be older than they are.
  await sql.update(pendingWrites).set(UNTRIED);
  await sql.update(records).set({ confirmed: null }).where(isLost);
  await savePosition(draft, { recovering: false });
}
