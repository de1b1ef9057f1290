import { errorSchema } from '@cengia/core/api';
import type { SQL } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Sql } from '@/src/lib/db/database';
import { jsonColumn } from '@/src/lib/db/jsonColumn';

import { kindOf, type WriteName } from './kinds';
import { subjectSchema } from './kinds/kind';

/** The queue. It knows the kinds of write, which know only the tables of records. */
export const pendingWrites = sqliteTable('pending_writes', {
  seq: integer().primaryKey({ autoIncrement: true }),
  /** Sent as the `Idempotency-Key`. */
  id: text().notNull(),
  kind: text().$type<WriteName>().notNull(),
  payload: text({ mode: 'json' }).notNull(),
  subject: jsonColumn(subjectSchema).notNull(),
  /** A `delivered` write is on the server, and stays on top until a pull has brought its result. */
  state: text({ enum: ['queued', 'sending', 'failed', 'delivered'] }).notNull(),
  attempts: integer().notNull(),
  error: jsonColumn(errorSchema),
  /** For a refusal that lasts only so long, such as a daily limit's: when it ends. */
  retryAt: text(),
  createdAt: text().notNull(),
  /** For one that gives a restored server back what it has lost: when that was first written. */
  stamp: integer(),
  /** For a delivered one: when the server wrote it. After a restore, that is its `stamp`. */
  writtenAt: integer(),
});

export type PendingWrite = typeof pendingWrites.$inferSelect;

/** Oldest first, with each payload as this release's schema of its kind reads it. */
export async function loadWrites(sql: Sql, filter?: SQL): Promise<PendingWrite[]> {
  const writes = await sql.select().from(pendingWrites).where(filter).orderBy(pendingWrites.seq);

  return writes.map((write) => ({
    ...write,
    // One that breaks a newer limit is still the member's work. The server will say what is wrong.
    payload: kindOf(write).payload.safeParse(write.payload).data ?? write.payload,
  }));
}
