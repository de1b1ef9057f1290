import { GROUP_ROLES } from '@cengia/core/groups';
import { oncePer } from '@cengia/core/memo';
import { eq, sql } from 'drizzle-orm';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { memberIdColumn } from './members';

export const groups = sqliteTable(
  'groups',
  {
    id: text().primaryKey(),
    ownerId: memberIdColumn(),
    name: text().notNull(),
    inviteCode: text().notNull().unique('groups_invite_code'),
    createdAt: text().notNull(),
  },
  (table) => [index('groups_owner').on(table.ownerId)],
);

export const groupMembers = sqliteTable(
  'group_members',
  {
    groupId: text()
      .notNull()
      .references(() => groups.id),
    userId: memberIdColumn(),
    role: text({ enum: GROUP_ROLES }).notNull(),
    joinedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);

/**
 * Those whom an owner has removed. The invite no longer lets them in. After a restore a row can name
 * a group or an account that a phone has yet to bring back.
 */
export const groupRemovals = sqliteTable(
  'group_removals',
  { groupId: text().notNull(), userId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_removals_user').on(table.userId),
  ],
);

export const longestStandingFirst = [groupMembers.joinedAt, sql`${groupMembers}.rowid`];

const roster = oncePer((db: Db) =>
  db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, sql.placeholder('groupId')))
    .orderBy(...longestStandingFirst)
    .prepare(),
);

export function memberIdsOf(ctx: Context, groupId: string): string[] {
  return roster(ctx.db)
    .all({ groupId })
    .map(({ userId }) => userId);
}
