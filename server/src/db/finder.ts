import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';
import { prepared } from './prepared';

type Finder<Row> = (ctx: Context, value: string) => Row | undefined;

/** A prepared look-up of one row by a unique column. */
export function finderBy<Table extends SQLiteTable>(
  table: Table,
  column: SQLiteColumn,
): Finder<Table['$inferSelect']> {
  const query = prepared((db) =>
    db
      .select()
      .from<SQLiteTable>(table)
      .where(eq(column, sql.placeholder('value'))),
  );

  return (ctx, value) => query(ctx.db).get({ value });
}
