import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

export const favourites = sqliteTable(
  'favourites',
  {
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.routeId] }),
    index('favourites_route').on(table.routeId),
  ],
);
