import type { RecordType } from '@cengia/core/sync';
import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';

/** For each member, when each of their records last changed. A row outlives its record. */
export const changes = sqliteTable(
  'changes',
  {
    userId: memberIdColumn(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    seq: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('changes_order').on(table.userId, table.seq),
  ],
);

/** One row for each restore from a backup. */
export const epochs = sqliteTable('epochs', { epoch: integer().primaryKey() });

/** Each keyed write that was made, so that a repeat changes nothing. It holds nobody's words. */
export const receipts = sqliteTable(
  'receipts',
  {
    userId: memberIdColumn(),
    key: text().notNull(),
    request: text().notNull(),
    /** The record that it replied with, or empty. */
    recordId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
