import {
  type ConvertCustomConfig,
  customType,
  type SQLiteCustomColumnBuilder,
} from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

interface Json<Value> {
  data: Value;
  driverData: string;
}

/** A column of JSON text, which is parsed by its schema when it is loaded. */
export function jsonColumn<Value>(
  schema: z.ZodType<Value>,
): SQLiteCustomColumnBuilder<ConvertCustomConfig<'', Json<Value>>> {
  return customType<Json<Value>>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (stored) => schema.parse(JSON.parse(stored)),
  })();
}
