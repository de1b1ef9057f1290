import type { News } from '@cengia/core/inbox';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn, users } from './members';
import { routeIdColumn } from './routes';

export const notices = sqliteTable(
  'notices',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    news: text({ mode: 'json' }).$type<News>().notNull(),
    actorId: text().references(() => users.id),
    read: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
  },
  (table) => [
    index('notices_user').on(table.userId),
    index('notices_actor').on(table.actorId, table.userId),
    index('notices_age').on(table.createdAt),
  ],
);

/** Each time that a route was closed, for as long as a notice of it would be kept. */
export const closures = sqliteTable('closures', {
  number: integer().primaryKey({ autoIncrement: true }),
  routeId: routeIdColumn(),
  createdAt: text().notNull(),
});
