import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';

export const identities = sqliteTable(
  'identities',
  {
    provider: text().notNull(),
    subject: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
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
    userId: text()
      .notNull()
      .references(() => users.id),
    expiresAt: text().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Nonces that have signed someone in, kept for as long as their ID token is valid. */
export const spentNonces = sqliteTable('spent_nonces', {
  hash: text().primaryKey(),
  expiresAt: text().notNull(),
});
