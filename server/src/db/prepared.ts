import { oncePer } from '@cengia/core/memo';
import type { RunResult } from 'better-sqlite3';
import { is, Param, Placeholder, type Query } from 'drizzle-orm';
import { SQLiteSelectBase } from 'drizzle-orm/sqlite-core';

import type { Db } from './open';
import { rowReader } from './rowReader';

type Values = Record<string, unknown>;

interface Read<Row> {
  get: (values?: object) => Row | undefined;
  all: (values?: object) => Row[];
}

interface Write {
  run: (values?: object) => RunResult;
}

/** Gives one parameter of a statement, from the values of its placeholders. */
function parameterReader(parameter: unknown): (values: Values) => unknown {
  if (is(parameter, Param)) {
    const read = parameterReader(parameter.value);

    return (values) => parameter.encoder.mapToDriverValue(read(values));
  }

  if (!is(parameter, Placeholder)) return () => parameter;

  return (values) => {
    const value = values[parameter.name];
    if (value === undefined) throw new Error(`No value for ${parameter.name}`);

    return value;
  };
}

/**
 * For hot paths. Drizzle builds the query, once for each database, and the driver runs it:
 * Drizzle's own `prepare` works out how to convert each value anew, which takes as long as SQLite.
 * Unlike there, `mapWith` does nothing, and a group from a left join is never null as a whole.
 */
export function prepared<Row>(
  build: (db: Db) => { toSQL: () => Query; _: { selectedFields: unknown; result: Row[] } },
): (db: Db) => Read<Row>;
export function prepared(build: (db: Db) => { toSQL: () => Query }): (db: Db) => Write;
export function prepared(
  build: (db: Db) => { toSQL: () => Query },
): (db: Db) => Read<unknown> | Write {
  return oncePer((db: Db) => {
    const query = build(db);
    const { sql, params } = query.toSQL();

    const statement = db.$client.prepare<unknown[], unknown[]>(sql);
    const readers = params.map(parameterReader);
    const bind = (values = {}): unknown[] => readers.map((read) => read(values));

    if (!is(query, SQLiteSelectBase)) return { run: (values) => statement.run(...bind(values)) };

    const toRow = rowReader(query._.selectedFields);
    statement.raw();

    return {
      all: (values) => statement.all(...bind(values)).map(toRow),
      get(values) {
        const cells = statement.get(...bind(values));

        return cells && toRow(cells);
      },
    };
  });
}
