import { randomBytes } from 'node:crypto';

import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Db } from '../db/open';
import { memberIdColumn } from './members';

export const identities = sqliteTable(
  'identities',
  {
    provider: text().notNull(),
    subject: text().notNull(),
    userId: memberIdColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: memberIdColumn(),
    expiresAt: text().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Nonces that have signed someone in, kept for as long as their ID token is valid. */
export const spentNonces = sqliteTable('spent_nonces', {
  hash: text().primaryKey(),
  expiresAt: text().notNull(),
});

/** The sessions of deleted accounts, by which their other phones learn of it. They name nobody. */
export const deletedSessions = sqliteTable('deleted_sessions', { tokenHash: text().primaryKey() });

/** One row: the secret from which members' ids and the cursors' key are derived. */
export const idKeys = sqliteTable('id_keys', { key: text().primaryKey() });

/** How the ids of deleted accounts began. No new id begins so. */
export const retiredPrefixes = sqliteTable('retired_prefixes', { prefix: text().primaryKey() });

/** Made at the first start, so that every backup holds it. */
export function ensureIdKey(db: Db): string {
  const stored = db.select().from(idKeys).get();
  if (stored) return stored.key;

  const key = randomBytes(32).toString('hex');
  db.insert(idKeys).values({ key }).run();

  return key;
}
