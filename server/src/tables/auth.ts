import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

/** One row: the secret from which members' ids are derived. */
export const idKeys = sqliteTable('id_keys', { key: text().primaryKey() });

/** How the ids of deleted accounts began. No new id begins so. */
export const retiredPrefixes = sqliteTable('retired_prefixes', { prefix: text().primaryKey() });
