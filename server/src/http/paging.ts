import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';

import type { Page } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import type { z } from 'zod';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { ensureIdKey } from '../tables/auth';
import { Refusal } from './refusal';

/** AES key wrap (RFC 5649): it detects any change, and seals one text the same way each time. */
const SEAL = 'id-aes256-wrap-pad';
const SEAL_IV = Buffer.from('a65959a6', 'hex');

const sealKey = oncePer((db: Db) =>
  createHmac('sha256', ensureIdKey(db)).update('cursors').digest(),
);

/** Makes a page of rows that were fetched with a limit of one more than `size`. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);

  return { items, next: last !== undefined && rows.length > size ? cursorOf(last) : null };
}

/**
 * A cursor holds the sort key of a page's last row, so pages stay whole while rows are added. It is
 * sealed, since that key has the instant at which someone checked in or posted.
 */
export function writeCursor({ db }: Context, ...key: (string | number)[]): string {
  return createCipheriv(SEAL, sealKey(db), SEAL_IV)
    .update(JSON.stringify(key))
    .toString('base64url');
}

export function readCursor<Key>(
  { db }: Context,
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;

  try {
    const text = createDecipheriv(SEAL, sealKey(db), SEAL_IV).update(cursor, 'base64url');

    return key.parse(JSON.parse(text.toString()));
  } catch {
    throw new Refusal(400, 'invalid', 'cursor: expected the `next` of an earlier page');
  }
}
