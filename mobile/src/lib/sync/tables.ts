import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

/** One row: how far this phone has pulled. */
export const syncPosition = sqliteTable('sync_position', {
  epoch: integer().notNull(),
  cursor: integer().notNull(),
  /** The server was restored, and what it lost is not known yet. Nothing is sent meanwhile. */
  recovering: integer({ mode: 'boolean' }).notNull(),
});
