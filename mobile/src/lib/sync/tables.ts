import { changeSchema, stampsSchema } from '@cengia/core/sync';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { jsonColumn } from '@/src/lib/db/jsonColumn';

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
    /** Where `confirmed` stood in the server's sequence. */
    seq: integer().notNull().default(0),
    /** Null if a release that kept none pulled it. They outlive the record. */
    stamps: jsonColumn(stampsSchema),
    /** During a recovery: what the restored server has in its place. */
    restored: jsonColumn(changeSchema),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** One row: how far this phone has pulled. */
export const syncPosition = sqliteTable('sync_position', {
  epoch: integer().notNull(),
  cursor: integer().notNull(),
  /** The server was restored, and what it lost is not known yet. Nothing is sent meanwhile. */
  recovering: integer({ mode: 'boolean' }).notNull(),
  /** The highest number of the sequence that the server has named, in a pull or to a write. */
  latestSeen: integer().notNull(),
  /** The cursor from which a record came that this release cannot read. */
  unreadAfter: integer(),
});
