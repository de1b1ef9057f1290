import type { OwnRecord, RecordType } from '@cengia/core/sync';
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context';
import { changes } from '../../tables/sync';

/** A record that is one row of a table. SQLite writes it as JSON, which is quicker than loading it. */
export interface RowSource<Fields = Record<string, SQLWrapper>> {
  table: SQLiteTable;
  fields: Fields;
  where: SQL | undefined;
}

type Loader<Record> = (ctx: Context, userId: string, id: string) => Record | undefined;

/** Each finds a record as this member's phones should hold it, or nothing if they should not. */
export type RecordSources = {
  [Type in RecordType]?:
    RowSource<Record<keyof OwnRecord<Type>, SQLWrapper>> | Loader<OwnRecord<Type>>;
};

/** For a source's condition: who is pulling, and the id of the record. */
export const wanted = { userId: sql.placeholder('userId'), id: sql`${changes}.id` };

/** The member's own row, by the columns that hold its owner and its record's id. */
export function ownRow<Table extends SQLiteTable>(
  table: Table,
  owner: SQLiteColumn,
  id: SQLiteColumn,
  only?: SQL,
): RowSource<Table['_']['columns']> {
  const where = and(eq(id, wanted.id), eq(owner, wanted.userId), only);

  return { table, fields: getTableColumns(table), where };
}
