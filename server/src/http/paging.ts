import type { Page } from '@cengia/core/api';
import type { z } from 'zod';

import { Refusal } from './refusal';

/** Makes a page of rows that were fetched with a limit of one more than `size`. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);

  return { items, next: last !== undefined && rows.length > size ? cursorOf(last) : null };
}

/** A cursor holds the sort key of a page's last row, so pages stay whole while rows are added. */
export function writeCursor(...key: (string | number)[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;

  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'invalid', 'cursor: expected the `next` of an earlier page');
  }
}
