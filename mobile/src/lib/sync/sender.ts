import { eq } from 'drizzle-orm';

import type { CallApi } from '../api/client';
import { ApiError, hasStatus, isRefusal } from '../api/errors';
import { MAX_ATTEMPTS } from './backoff';
import { kindOf } from './kinds';
import { Holds } from './order';
import { unsentWrites } from './queue';
import { type OwnStore, QUEUE } from './store';
import { type PendingWrite, pendingWrites } from './tables';

export interface Link {
  call: CallApi;
  /** False once the phone is known to be offline, or the account is closing. */
  isUp: () => boolean;
  onDelivered: () => void;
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
  const saysNothingOfWrite = hasStatus(error, 401) || !link.isUp();
  if (saysNothingOfWrite) return { state: 'queued' };

  const attempts = write.attempts + 1;
  const { code, message } =
    error instanceof ApiError ? error : { code: 'unknown', message: String(error) };

  return {
    state: isRefusal(error) || attempts >= MAX_ATTEMPTS ? 'failed' : 'queued',
    attempts,
    error: { code, message },
  };
}

/** False if the server refused the write. Any other failure is thrown, to pause the queue. */
async function deliver(store: OwnStore, link: Link, write: PendingWrite): Promise<boolean> {
  const keyed: CallApi = (endpoint, input, options) =>
    link.call(endpoint, input, {
      ...options,
      headers: { ...options?.headers, 'Idempotency-Key': write.id },
    });

  if (!(await mark(store, write.id, { state: 'sending' }))) return true;

  try {
    await kindOf(write).send(write.payload, keyed, store.folder);
  } catch (error) {
    await mark(store, write.id, afterFailure(write, error, link));
    if (isRefusal(error)) return false;
    throw error;
  }

  await mark(store, write.id, { state: 'delivered', error: null });
  link.onDelivered();

  return true;
}

/** The fewest attempts among writes that wait for no other. Infinity if none can be sent. */
function fewestAttempts(queue: PendingWrite[]): number {
  const holds = new Holds();
  let fewest = Infinity;

  for (const write of queue) {
    if (write.state !== 'failed' && !holds.delays(write)) fewest = Math.min(fewest, write.attempts);
    holds.add(write);
  }

  return fewest;
}

/**
 * Sends until nothing more can be sent, or throws what stopped it. The least tried go first, so a
 * photo that one bar cannot carry does not keep a check-in waiting.
 */
export async function sendQueued(store: OwnStore, link: Link): Promise<void> {
  while (link.isUp()) {
    const queue = await store.read(unsentWrites);
    const attempts = fewestAttempts(queue);
    if (attempts === Infinity) return;

    const holds = new Holds();

    try {
      for (const write of queue) {
        const waits = write.state === 'failed' || write.attempts > attempts || holds.delays(write);

        if (waits || !link.isUp()) holds.add(write);
        else if (!(await deliver(store, link, write))) holds.add({ ...write, state: 'failed' });
      }
    } finally {
      await store.announce([QUEUE]);
    }
  }
}
