import { recordSchemas, type RecordType } from '@cengia/core/sync';
import { is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { SQLiteBoolean, SQLiteTextJson } from 'drizzle-orm/sqlite-core';

import { changes } from '../../tables/sync';
import type { RecordSources, RowSource } from './sources';

function literal(text: string): SQL {
  return sql`${text}`.inlineParams();
}

function jsonValue(field: SQLWrapper | undefined): SQL {
  if (is(field, SQLiteBoolean)) return sql`json(iif(${field}, 'true', 'false'))`;

  return is(field, SQLiteTextJson) ? sql`json(${field})` : sql`${field}`;
}

/** It takes only the fields that the record's schema names, whatever else the row holds. */
function rowJson(type: RecordType, { table, fields, where }: RowSource): SQL {
  const names = Object.keys(recordSchemas[type].shape);
  const pairs = names.map((name) => sql`${literal(name)}, ${jsonValue(fields[name])}`);

  return sql`select json_object(${sql.join(pairs, sql`, `)}) from ${table} where ${where}`;
}

/** A change as JSON text. Its record is null if there is none, or if its source is not a row. */
export function changeJson(sources: RecordSources): SQL<string> {
  const cases = (Object.keys(sources) as RecordType[]).flatMap((type) => {
    const source = sources[type];
    if (typeof source !== 'object') return [];

    return sql`when ${literal(type)} then (${rowJson(type, source)})`;
  });

  const record = sql`case ${changes}.type ${sql.join(cases, sql` `)} end`;

  return sql`concat(
    '{"seq":', seq, ',"type":"', type, '","id":', json_quote(id),
    ',"record":', coalesce(${record}, 'null'), '}'
  )`;
}
