import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './open';

/** Drizzle's own `$count` gives a promise, which a transaction cannot wait for. */
export function countRows(db: Db, table: SQLiteTable, condition: SQL | undefined): number {
  return db.select({ count: count() }).from(table).where(condition).get()?.count ?? 0;
}
