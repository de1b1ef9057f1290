import { oncePer } from '@cengia/core/memo';
import type { RecordType } from '@cengia/core/sync';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { changes, epochs } from '../tables/sync';

const key = {
  userId: sql.placeholder('userId'),
  type: sql.placeholder('type'),
  id: sql.placeholder('id'),
};

const nextSeq = sql`1 + max(
  coalesce((select max(seq) from ${changes} where user_id = ${key.userId}), 0),
  coalesce((select max(epoch) from ${epochs}), 0)
)`;

const saveChange = oncePer((db: Db) =>
  db
    .insert(changes)
    .values({ ...key, seq: nextSeq })
    .onConflictDoUpdate({
      target: [changes.userId, changes.type, changes.id],
      set: { seq: sql`excluded.seq` },
    })
    .prepare(),
);

const changeByKey = oncePer((db: Db) =>
  db
    .select({ seq: changes.seq })
    .from(changes)
    .where(and(eq(changes.userId, key.userId), eq(changes.type, key.type), eq(changes.id, key.id)))
    .prepare(),
);

/** Has the member's phones fetch this record again, or drop it if they no longer find it. */
export function markChanged(ctx: Context, userId: string, type: RecordType, id: string): void {
  saveChange(ctx.db).run({ userId, type, id });
}

/** Whether the member ever had this record. If so and it is missing now, it was deleted. */
export function everHad(ctx: Context, userId: string, type: RecordType, id: string): boolean {
  return changeByKey(ctx.db).get({ userId, type, id }) !== undefined;
}
