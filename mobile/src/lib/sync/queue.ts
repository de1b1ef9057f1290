import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Draft } from './draft';
import { kindOf, targetOf, type Write, type WriteName } from './kinds';
import type { RecordKey } from './kinds/kind';
import { Holds } from './order';
import { loadWrites, type PendingWrite, pendingWrites } from './pendingWrites';
import { readPosition } from './position';
import { rebase } from './rebase';
import { bearsOn } from './remedies';
import type { OwnStore } from './store';

export const UNTRIED = { state: 'queued', attempts: 0, error: null, retryAt: null } as const;

const hasFailed = eq(pendingWrites.state, 'failed');

/** The writes that the server does not have yet, oldest first. */
export function unsentWrites({ sql }: Draft): Promise<PendingWrite[]> {
  return loadWrites(sql, ne(pendingWrites.state, 'delivered'));
}

/** A recovery has yet to queue what a restored server lacks. */
export async function holdsUnsentWork(draft: Draft): Promise<boolean> {
  return (await unsentWrites(draft)).length > 0 || (await readPosition(draft)).recovering;
}

async function drop({ sql }: Draft, writes: PendingWrite[]): Promise<void> {
  const ids = writes.map(({ id }) => id);

  await sql.delete(pendingWrites).where(inArray(pendingWrites.id, ids));
}

async function cancelCreate(draft: Draft, target: RecordKey): Promise<void> {
  const creates = (await unsentWrites(draft)).filter(
    (write) => kindOf(write).effect === 'create' && targetOf(write) === target,
  );

  await drop(draft, creates);
}

/** Checks a write, queues it and shows its result. `seq` is for one that must jump the queue. */
export async function addWrite(
  store: OwnStore,
  draft: Draft,
  write: { kind: WriteName; payload: unknown; seq?: number; stamp?: number },
): Promise<void> {
  const kind = kindOf(write);
  // Through JSON, so that it is applied now exactly as it will be when read back.
  const given: unknown = JSON.parse(JSON.stringify(write.payload));
  // What a server once took may break a newer rule. It will say so, and hold up no other write.
  const payload = (write.stamp === undefined ? kind.payload : kind.payload.catch(given)).parse(
    given,
  );
  const subject = (await kind.subject?.(payload, draft)) ?? {};
  const createdAt = new Date().toISOString();

  // The removal is sent all the same, since the create may have arrived with its reply lost.
  if (kind.cancelsCreate) await cancelCreate(draft, kind.target(payload));

  await draft.sql
    .insert(pendingWrites)
    .values({ ...write, ...UNTRIED, id: store.newId(), payload, subject, createdAt });
  await kind.apply(payload, draft, { userId: store.memberId, createdAt });
}

async function requeue({ sql }: Draft, ids: string[]): Promise<void> {
  await sql
    .update(pendingWrites)
    .set(UNTRIED)
    .where(and(hasFailed, inArray(pendingWrites.id, ids)));
}

/** Saves writes on the phone: all of them, or none. */
export function enqueue(store: OwnStore, writes: readonly Write[]): Promise<void> {
  return store.change(async (draft) => {
    for (const write of writes) await addWrite(store, draft, write);

    // A failed write in their way goes again. If it is refused, they replace or repair it.
    const inTheWay = (await loadWrites(draft.sql, hasFailed))
      .filter((failed) => writes.some((write) => bearsOn(write, failed)))
      .map(({ id }) => id);

    if (inTheWay.length > 0) await requeue(draft, inTheWay);
  });
}

/** Gives failed writes a fresh set of attempts. */
export function retry(store: OwnStore, ids: string[]): Promise<void> {
  return store.change((draft) => requeue(draft, ids));
}

/** A failed write, and the later ones that cannot stand without it. */
export function withDependents(queue: PendingWrite[], id: string): PendingWrite[] {
  const holds = new Holds();

  return queue.filter((write) => {
    const goes = write.id === id ? write.state === 'failed' : holds.orphans(write);
    if (goes) holds.add(write);
    else holds.pass(write);

    return goes;
  });
}

/** Gives up a failed write, and undoes what it showed. */
export async function discard(store: OwnStore, id: string): Promise<void> {
  const discarded = await store.change(async (draft) => {
    const writes = withDependents(await unsentWrites(draft), id);

    await drop(draft, writes);
    await rebase(draft, store.memberId);

    return writes;
  });

  for (const write of discarded) await kindOf(write).discard?.(write.payload, store.folder);
}

/** At launch: a send that the last run never finished goes back into the queue. */
export function requeueInterrupted(store: OwnStore): Promise<void> {
  return store.change(async ({ sql }) => {
    await sql
      .update(pendingWrites)
      .set({ state: 'queued' })
      .where(eq(pendingWrites.state, 'sending'));
  });
}
