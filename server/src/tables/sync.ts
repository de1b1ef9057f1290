import type { RecordType, Stamps } from '@cengia/core/sync';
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
    stamps: text({ mode: 'json' }).$type<Stamps>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('changes_order').on(table.userId, table.seq),
  ],
);

/** The numbers of the sequence that were given out after each start. */
export const runs = sqliteTable('runs', {
  first: integer().primaryKey(),
  last: integer().notNull(),
  /** The time of the start, in microseconds. */
  clock: integer().notNull(),
});

/** What was taken away from rows that a restore has lost, and that a phone may send again. */
export const awaitedRows = sqliteTable('awaited_rows', {
  /** Of the row's type and key, so that it names nobody. */
  hash: text().primaryKey(),
  /** The stamp of its removal. */
  removed: integer(),
  guards: text({ mode: 'json' }).$type<Record<string, unknown>>(),
});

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
    /** Its number in the sequence. Null for one of an earlier release. */
    seq: integer(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
