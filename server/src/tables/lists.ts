import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { groups } from './groups';
import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

export const lists = sqliteTable(
  'lists',
  {
    id: text().primaryKey(),
    ownerId: memberIdColumn(),
    groupId: text().references(() => groups.id),
    name: text().notNull(),
    note: text(),
    shared: integer({ mode: 'boolean' }).notNull().default(false),
    linkKey: text(),
    /** By reports or a moderator. Its link then finds it private, shared or not. */
    hidden: integer({ mode: 'boolean' }).notNull().default(false),
    position: integer().notNull(),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('lists_owner').on(table.ownerId, table.groupId),
    index('lists_group').on(table.groupId),
  ],
);

export const listItems = sqliteTable(
  'list_items',
  {
    listId: text()
      .notNull()
      .references(() => lists.id),
    routeId: routeIdColumn(),
    note: text(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.routeId] }),
    index('list_items_route').on(table.routeId),
  ],
);

export const groupNotes = sqliteTable(
  'group_notes',
  {
    listId: text()
      .notNull()
      .references(() => lists.id),
    routeId: routeIdColumn(),
    userId: memberIdColumn(),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.routeId, table.userId] }),
    index('group_notes_route').on(table.routeId),
    index('group_notes_user').on(table.userId),
  ],
);

/** A condition for a member's lists, without those of the groups that they own. */
export function personalListsOf(userId: string): SQL | undefined {
  return and(eq(lists.ownerId, userId), isNull(lists.groupId));
}
