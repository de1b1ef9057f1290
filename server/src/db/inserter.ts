import { oncePer, remembering } from '@cengia/core/memo';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './open';

export type Inserter<Table extends SQLiteTable> = (
  db: Db,
  values: Table['$inferInsert'],
) => Table['$inferSelect'];

/** The columns that are given, and for each whether it is null. */
type Shape = [name: string, isNull: boolean][];

/**
 * A prepared insert that gives the row as stored. There is one statement for each shape of row,
 * since a placeholder takes no default, and would store a null in a JSON column as text.
 */
export function inserterOf<Table extends SQLiteTable>(table: Table): Inserter<Table> {
  const columns = Object.keys(getTableColumns(table));

  const statements = oncePer((db: Db) =>
    remembering((shape) => {
      const slots = (JSON.parse(shape) as Shape).map(
        ([name, isNull]) => [name, isNull ? null : sql.placeholder(name)] as const,
      );

      return db.insert<SQLiteTable>(table).values(Object.fromEntries(slots)).returning().prepare();
    }),
  );

  return (db, values: Record<string, unknown>) => {
    const shape: Shape = columns
      .filter((name) => values[name] !== undefined)
      .map((name) => [name, values[name] === null]);

    return statements(db)(JSON.stringify(shape)).get(values);
  };
}
