import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WriteName } from './kinds';
import type { Subject } from './kinds/kind';

/** The queue. It knows the kinds of write, which know only the tables of records. */
export const pendingWrites = sqliteTable('pending_writes', {
  seq: integer().primaryKey({ autoIncrement: true }),
  /** Sent as the `Idempotency-Key`. */
  id: text().notNull(),
  kind: text().$type<WriteName>().notNull(),
  payload: text({ mode: 'json' }).notNull(),
  subject: text({ mode: 'json' }).$type<Subject>().notNull(),
  /** A `delivered` write is on the server, and stays on top until a pull has brought its result. */
  state: text({ enum: ['queued', 'sending', 'failed', 'delivered'] }).notNull(),
  attempts: integer().notNull(),
  error: text({ mode: 'json' }).$type<{ code: string; message: string }>(),
  createdAt: text().notNull(),
});

export type PendingWrite = typeof pendingWrites.$inferSelect;
