import { and, eq, gt, sql as raw } from 'drizzle-orm';

import type { ApiError } from '@/src/lib/api/errors';

import type { Draft } from './draft';
import { kindOf } from './kinds';
import { loadWrites, type PendingWrite, pendingWrites } from './pendingWrites';
import { unsentWrites, UNTRIED } from './queue';
import { rebase } from './rebase';
import { type Remedy, remedyFor, withFollowers } from './remedies';
import type { OwnStore } from './store';

async function mend(draft: Draft, write: PendingWrite, remedy: Remedy): Promise<void> {
  const { sql } = draft;
  const isIt = eq(pendingWrites.id, write.id);

  if (remedy.is === 'replaced') {
    await sql.delete(pendingWrites).where(isIt);
  } else if (remedy.is === 'repaired') {
    // The corrections stay queued too, in case an earlier send of this write arrives after all.
    const { payload } = remedy;
    const subject = { ...write.subject, ...(await kindOf(write).subject?.(payload, draft)) };

    await sql
      .update(pendingWrites)
      .set({ ...UNTRIED, payload, subject })
      .where(isIt);
  } else {
    const seq = raw`(select max(seq) + 1 from ${pendingWrites})`;

    for (const { id } of withFollowers(write, await unsentWrites(draft))) {
      await sql
        .update(pendingWrites)
        .set({ ...UNTRIED, seq })
        .where(eq(pendingWrites.id, id));
    }
  }
}

/** True if other writes have failed with it. */
async function fail({ sql }: Draft, write: PendingWrite, refusal: ApiError): Promise<boolean> {
  const { code, message, retryAfterMs } = refusal;
  const retryAt = retryAfterMs > 0 ? new Date(Date.now() + retryAfterMs).toISOString() : null;
  const failure = { state: 'failed', error: { code, message }, retryAt } as const;

  await sql
    .update(pendingWrites)
    .set({ ...failure, attempts: write.attempts + 1 })
    .where(eq(pendingWrites.id, write.id));
  if (!retryAt || !kindOf(write).upload) return false;

  // The files behind it would use up the link only to get the same answer.
  await sql
    .update(pendingWrites)
    .set(failure)
    .where(and(eq(pendingWrites.kind, write.kind), eq(pendingWrites.state, 'queued')));

  return true;
}

/**
 * Marks a refused write as failed, unless a newer one replaces or repairs it. `queue` is the
 * sender's copy, which is too long to read again for each refusal. True if it is now out of date.
 */
export async function settleRefusal(
  store: OwnStore,
  queue: PendingWrite[],
  write: PendingWrite,
  refusal: ApiError,
): Promise<boolean> {
  const failedOthers = await store.read((draft) => fail(draft, write, refusal));
  const isNewer = gt(pendingWrites.seq, (queue.at(-1) ?? write).seq);
  const newer = await store.read(({ sql }) => loadWrites(sql, isNewer));
  if (!remedyFor(write, queue.concat(newer))) return failedOthers;

  await store.change(async (draft) => {
    const remedy = remedyFor(write, await unsentWrites(draft));

    if (remedy) await mend(draft, write, remedy);
    await rebase(draft, store.memberId);
  });

  return true;
}
