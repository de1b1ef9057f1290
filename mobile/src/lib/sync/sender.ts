import {
  CURSOR_HEADER,
  DELETED_SINCE,
  EPOCH_HEADER,
  STALE_EPOCH_STATUS,
  STAMP_HEADER,
} from '@cengia/core/sync';
import { eq } from 'drizzle-orm';

import type { CallApi } from '@/src/lib/api/client';
import { ApiError, hasStatus, isNotBackYet, isRefusal } from '@/src/lib/api/errors';

import { MAX_ATTEMPTS } from './backoff';
import { kindOf } from './kinds';
import { Holds, nextTurn, turnOf, UPLOADS_TURN } from './order';
import { type PendingWrite, pendingWrites } from './pendingWrites';
import { noteSeen, readPosition } from './position';
import { unsentWrites } from './queue';
import { settleRefusal } from './refusals';
import { type OwnStore, QUEUE } from './store';
import { GaveWay, type UploadLane } from './uploadLane';

/** Screens read the whole queue when they hear of it, so a long run tells them only this often. */
const ANNOUNCE_EVERY_MS = 1000;

interface Link {
  call: CallApi;
  /** False once the phone is known to be offline, or the account is closing. */
  isUp: () => boolean;
  uploads: UploadLane;
  onDelivered: () => void;
  onFailed: (writeId: string) => void;
}

/** False if the write was discarded meanwhile. */
async function mark(store: OwnStore, id: string, changes: Partial<PendingWrite>): Promise<boolean> {
  const marked = await store.read(({ sql }) =>
    sql
      .update(pendingWrites)
      .set(changes)
      .where(eq(pendingWrites.id, id))
      .returning({ id: pendingWrites.id }),
  );

  return marked.length > 0;
}

function afterFailure(write: PendingWrite, error: unknown, link: Link): Partial<PendingWrite> {
  const isHeldBack = hasStatus(error, 401) || hasStatus(error, STALE_EPOCH_STATUS);
  if (isHeldBack || !link.isUp() || error instanceof GaveWay) return { state: 'queued' };

  const attempts = write.attempts + 1;
  const { code, message } =
    error instanceof ApiError ? error : { code: 'unknown', message: String(error) };

  return {
    state: attempts >= MAX_ATTEMPTS ? 'failed' : 'queued',
    attempts,
    error: { code, message },
  };
}

/** Whether a refusal only says that nothing is left to do. */
function isSettled(write: PendingWrite, error: unknown): boolean {
  // Its reply was lost, and then another phone deleted its record.
  if (write.stamp === null) return error instanceof ApiError && error.code === DELETED_SINCE;

  if (isNotBackYet(error)) return false;

  // Sent again after a restore, it is outdated, or about a record that is no longer the member's.
  const statuses = kindOf(write).effect === 'create' ? [410] : [403, 404, 410];

  return statuses.some((status) => hasStatus(error, status));
}

/** Gives the server's refusal, if there is one. Any other failure is thrown, to pause the queue. */
async function deliver(store: OwnStore, link: Link, write: PendingWrite): Promise<ApiError | null> {
  const kind = kindOf(write);
  const send = (call: CallApi): Promise<unknown> =>
    kind.send(write.payload, call, store.folder).catch((error: unknown) => {
      if (!isSettled(write, error)) throw error;
    });

  const { epoch, latestSeen } = await store.read(readPosition);
  const headers = {
    'Idempotency-Key': write.id,
    [EPOCH_HEADER]: String(epoch),
    [CURSOR_HEADER]: String(latestSeen),
    ...(write.stamp !== null && { [STAMP_HEADER]: String(write.stamp) }),
  };
  let writtenAt: number | undefined;

  const keyed: CallApi = (endpoint, input, options) =>
    link.call(endpoint, input, {
      ...options,
      headers: { ...options?.headers, ...headers },
      onHeaders: (replied) => (writtenAt = Number(replied[STAMP_HEADER]) || undefined),
    });

  if (!(await mark(store, write.id, { state: 'sending' }))) return null;

  try {
    await (kind.upload ? link.uploads.run(keyed, send) : send(keyed));
  } catch (error) {
    if (error instanceof ApiError && isRefusal(error) && error.status !== STALE_EPOCH_STATUS) {
      return error;
    }

    const outcome = afterFailure(write, error, link);
    await mark(store, write.id, outcome);
    if (outcome.state === 'failed') link.onFailed(write.id);

    throw error;
  }

  await store.read((draft) => noteSeen(draft, writtenAt ?? 0));
  await mark(store, write.id, { state: 'delivered', error: null, writtenAt });
  link.onDelivered();

  return null;
}

/** Sends the writes whose turn it is. It ends early at a refusal that changes the queue. */
async function sendPass(
  store: OwnStore,
  link: Link,
  queue: PendingWrite[],
  turn: number,
): Promise<void> {
  const holds = new Holds();
  let announcedAt = performance.now();

  for (const write of queue) {
    const waits = write.state === 'failed' || turnOf(write) > turn || holds.delays(write);

    if (waits || !link.isUp()) {
      holds.add(write);
      continue;
    }

    const refusal = await deliver(store, link, write);
    if (refusal && (await settleRefusal(store, queue, write, refusal))) return;
    if (refusal) holds.add({ ...write, state: 'failed' });

    if (performance.now() - announcedAt > ANNOUNCE_EVERY_MS) {
      await store.announce([QUEUE]);
      announcedAt = performance.now();
    }
  }
}

/**
 * Sends until nothing more can be sent, or throws what stopped it. After small writes it stops
 * short of any uploads, so that their results can be pulled first.
 */
export async function sendQueued(store: OwnStore, link: Link): Promise<'done' | 'uploadsLeft'> {
  if ((await store.read(readPosition)).recovering) return 'done';

  let sentSmall = false;

  while (link.isUp()) {
    const queue = await store.read(unsentWrites);
    const turn = nextTurn(queue);

    if (turn < UPLOADS_TURN) sentSmall = true;
    else if (turn === Infinity || link.uploads.isHeld()) return 'done';
    else if (sentSmall) return 'uploadsLeft';

    try {
      await sendPass(store, link, queue, turn);
    } catch (error) {
      // The server was restored. The pull that follows puts back what these writes build on.
      if (hasStatus(error, STALE_EPOCH_STATUS)) return 'done';
      if (!(error instanceof GaveWay)) throw error;
    } finally {
      await store.announce([QUEUE]);
    }
  }

  return 'done';
}
