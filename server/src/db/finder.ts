import { oncePer } from '@cengia/core/memo';
import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';
import type { Db } from './open';

type Finder<Row> = (ctx: Context, value: string) => Row | undefined;

/** A prepared look-up of one row by a unique column. */
export function finderBy<Table extends SQLiteTable>(
  table: Table,
  column: SQLiteColumn,
): Finder<Table['$inferSelect']> {
  const hasValue = eq(column, sql.placeholder('value'));
  const query = oncePer((db: Db) => db.select().from<SQLiteTable>(table).where(hasValue).prepare());

  return (ctx, value) => query(ctx.db).get({ value });
}
