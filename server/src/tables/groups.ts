import { GROUP_ROLES } from '@cengia/core/groups';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

const groupAndUser = {
  groupId: text()
    .notNull()
    .references(() => groups.id),
  userId: memberIdColumn(),
};

export const groupMembers = sqliteTable(
  'group_members',
  {
    ...groupAndUser,
    role: text({ enum: GROUP_ROLES }).notNull(),
    joinedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);

/** Those whom an owner has removed. The invite no longer lets them in. */
export const groupRemovals = sqliteTable('group_removals', groupAndUser, (table) => [
  primaryKey({ columns: [table.groupId, table.userId] }),
  index('group_removals_user').on(table.userId),
]);
