import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

export const favourites = sqliteTable(
  'favourites',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    routeId: text()
      .notNull()
      .references(() => routes.id),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.routeId] }),
    index('favourites_route').on(table.routeId),
  ],
);
