import { ROLES } from '@cengia/core/members';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';
import type { RequiredText } from '../db/columns';
import { finderBy } from '../db/finder';

// SQLite uses a partial index only for a query that repeats its condition, with no parameter.
export const isInactive = sql`coalesce(suspended_at, deleted_at) is not null`;

/** Others see nothing of a member who is suspended, or whose account is being erased. */
export const isActive = sql`not (${isInactive})`;

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    displayName: text().notNull(),
    /** The member's own name, while reports or a moderator have hidden it. */
    hiddenName: text(),
    avatarUrl: text(),
    role: text({ enum: ROLES }).notNull().default('member'),

    /** The edition of the routes' figures by which the member's badges were last checked. */
    statsEdition: text().notNull().default(''),
    /** The number of the last closure that was checked against the member's plans. */
    closuresHeard: integer().notNull().default(0),
    onboarded: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    termsAcceptedAt: text(),
    suspendedAt: text(),
    deletedAt: text(),
  },
  (table) => [index('users_inactive').on(table.id).where(isInactive)],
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

export const findUser = finderBy(users, users.id);

export function isActiveMember(ctx: Context, id: string): boolean {
  const user = findUser(ctx, id);

  return user !== undefined && !user.suspendedAt && !user.deletedAt;
}
