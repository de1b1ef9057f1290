import { ROLES } from '@cengia/core/members';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RequiredText } from '../db/columns';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    displayName: text().notNull(),
    avatarUrl: text(),
    role: text({ enum: ROLES }).notNull().default('member'),
    reputation: integer().notNull().default(0),
    completedCount: integer().notNull().default(0),
    maxAltitudeM: integer().notNull().default(0),
    totalGainM: integer().notNull().default(0),
    regionsCount: integer().notNull().default(0),
    /** The edition of the routes' figures by which the statistics were counted. */
    statsEdition: text().notNull().default(''),
    /** The number of the last closure that was checked against the member's plans. */
    closuresHeard: integer().notNull().default(0),
    onboarded: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    termsAcceptedAt: text(),
    suspendedAt: text(),
    deletedAt: text(),
  },
  (table) => [
    index('users_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

/** The columns that name a member beside something that they posted. */
export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

/** A column that names a member. */
export function memberIdColumn(): RequiredText {
  return text()
    .notNull()
    .references(() => users.id);
}
