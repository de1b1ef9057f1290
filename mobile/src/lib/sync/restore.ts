import type { Change, OwnRecord } from '@cengia/core/sync';
import { isNotNull, min } from 'drizzle-orm';

import type { Draft } from './draft';
import { kindOf, writeNames } from './kinds';
import type { LostRecords } from './kinds/kind';
import { addWrite, UNTRIED } from './queue';
import type { OwnStore } from './store';
import { pendingWrites, records } from './tables';

async function findLost({ sql }: Draft, onServer: Change[], cursor: number): Promise<LostRecords> {
  // A deletion that this phone had already seen is older than the copy that it holds.
  const settled = onServer.filter(({ record, seq }) => record !== null || seq > cursor);
  const keys = new Set(settled.map(({ type, id }) => `${type}:${id}`));

  const held = await sql.select().from(records).where(isNotNull(records.confirmed));
  const lost = held.filter(({ type, id }) => !keys.has(`${type}:${id}`));

  return (type) =>
    lost
      .filter((row) => row.type === type)
      .map((row) => JSON.parse(String(row.confirmed)) as OwnRecord<typeof type>);
}

/** The server has gone back to a backup: queue again whatever this phone has and it has not. */
export async function recoverFromRestore(
  store: OwnStore,
  draft: Draft,
  onServer: Change[],
  cursor: number,
): Promise<void> {
  const { sql } = draft;
  const lost = await findLost(draft, onServer, cursor);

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

  await sql.update(pendingWrites).set(UNTRIED);
  await sql.update(records).set({ confirmed: null });
}
