import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';

export const groups = sqliteTable(
  'groups',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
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
    userId: text()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ['owner', 'member'] }).notNull(),
    joinedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);
