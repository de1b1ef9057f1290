import type { Stamps } from '@cengia/core/sync';
import { gt, isNotNull, min, ne, or, sql as raw } from 'drizzle-orm';

import type { Draft } from './draft';
import { kindOf, writeNames } from './kinds';
import { LostChanges } from './lost';
import { pendingWrites } from './pendingWrites';
import { savePosition } from './position';
import { addWrite, UNTRIED } from './queue';
import type { OwnStore } from './store';
import { records } from './tables';

/** The server has gone back to a backup. Its records are pulled afresh, and set beside ours. */
export async function startRecovery(draft: Draft, epoch: number): Promise<void> {
  await draft.sql.update(records).set({ restored: null });
  await savePosition(draft, {
    epoch,
    cursor: 0,
    recovering: true,
    latestSeen: 0,
    unreadAfter: null,
  });
}

function lostStamps({ seq, stamps, restored }: typeof records.$inferSelect): Stamps {
  // A record that an earlier release pulled has no stamps, only its place in the sequence.
  const isOutdatedRemoval = !stamps && restored?.record === null && restored.seq < seq;
  if (!restored || isOutdatedRemoval) return { created: 0, ...stamps };

  return Object.fromEntries(
    Object.entries(stamps ?? {}).filter(
      ([event, stamp]) => stamp > (restored.stamps?.[event] ?? 0),
    ),
  );
}

/** Takes the restored server's records, and queues again each change that it has lost. */
export async function finishRecovery(store: OwnStore, draft: Draft): Promise<void> {
  const { sql } = draft;

  const held = await sql.select().from(records).where(gt(records.seq, 0)).orderBy(records.seq);
  const lost = new LostChanges(held.map((row) => ({ ...row, lost: lostStamps(row) })));
  const writes = writeNames
    .flatMap((kind) =>
      (kindOf({ kind }).resend?.(lost, store.memberId) ?? []).map((each) => ({ kind, ...each })),
    )
    .sort((a, b) => a.stamp - b.stamp);

  // They go ahead of the queue, whose writes may build on them.
  const [first] = await sql.select({ seq: min(pendingWrites.seq) }).from(pendingWrites);
  const start = (first?.seq ?? 0) - writes.length;
  for (const [index, write] of writes.entries()) {
    await addWrite(store, draft, { ...write, seq: start + index });
  }

  // Delivered writes too: the backup may be older than they are.
  const stamp = raw`coalesce(${pendingWrites.stamp}, ${pendingWrites.writtenAt})`;
  await sql.update(pendingWrites).set({ ...UNTRIED, stamp });

  await sql
    .update(records)
    .set({
      confirmed: raw`restored ->> 'record'`,
      seq: raw`coalesce(restored ->> 'seq', 0)`,
      stamps: raw`coalesce(restored ->> 'stamps', '{}')`,
      restored: null,
    })
    .where(or(isNotNull(records.restored), ne(records.type, 'me')));
  await savePosition(draft, { recovering: false });
}
