import type { RecordType } from '@cengia/core/sync';
import { and, eq, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { changes, epochs } from '../../tables/sync';

const key = {
  userId: sql.placeholder('userId'),
  type: sql.placeholder('type'),
  id: sql.placeholder('id'),
};

const nextSeq = sql`1 + max(
  coalesce((select max(seq) from ${changes} where user_id = ${key.userId}), 0),
  coalesce((select max(epoch) from ${epochs}), 0)
)`;

const saveChange = prepared((db) =>
  db
    .insert(changes)
    .values({ ...key, seq: nextSeq })
    .onConflictDoUpdate({
      target: [changes.userId, changes.type, changes.id],
      set: { seq: sql`excluded.seq` },
    }),
);

const changeByKey = prepared((db) =>
  db
    .select({ seq: changes.seq })
    .from(changes)
    .where(and(eq(changes.userId, key.userId), eq(changes.type, key.type), eq(changes.id, key.id))),
);

const latestEpoch = prepared((db) => db.select({ epoch: max(epochs.epoch) }).from(epochs));

/** Has the member's phones fetch this record again. Call it for a deletion or lost access too. */
export function markChanged(ctx: Context, userId: string, type: RecordType, id: string): void {
  saveChange(ctx.db).run({ userId, type, id });
}

/** Whether the member ever had this record. If so and it is missing now, it was deleted. */
export function everHad(ctx: Context, userId: string, type: RecordType, id: string): boolean {
  return changeByKey(ctx.db).get({ userId, type, id }) !== undefined;
}

export function currentEpoch(ctx: Context): number {
  return latestEpoch(ctx.db).get()?.epoch ?? 0;
}

/**
 * Tells phones that the server has lost its latest changes. Sequences go on from the epoch's
 * number, far above any cursor, so a phone can tell what was deleted since from what was lost.
 */
export function startEpoch(ctx: Context): void {
  const epoch = Math.max(ctx.now().getTime() * 1000, currentEpoch(ctx) + 1_000_000_000);

  ctx.db.insert(epochs).values({ epoch }).run();
}
