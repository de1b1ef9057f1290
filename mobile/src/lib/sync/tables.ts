import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WriteName } from './kinds';
import type { Subject } from './kinds/kind';

/** The member's own data. Both copies are JSON, and null where the record does not exist. */
export const records = sqliteTable(
  'records',
  {
    type: text().notNull(),
    id: text().notNull(),
    /** `confirmed`, with the pending writes on top. Screens read only this. */
    shown: text(),
    /** What the server last sent. */
    confirmed: text(),
    /** Where `confirmed` stood in the server's sequence, and the epoch in which it was sent. */
    seq: integer().notNull().default(0),
    epoch: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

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

/** One row: how far this phone has pulled. */
export const syncPosition = sqliteTable('sync_position', {
  epoch: integer().notNull(),
  cursor: integer().notNull(),
  /** The server was restored, and what it lost is not known yet. Nothing is sent meanwhile. */
  recovering: integer({ mode: 'boolean' }).notNull(),
});
