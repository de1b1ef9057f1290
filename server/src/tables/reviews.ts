import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { postColumns } from './posts';

export const reviews = sqliteTable(
  'reviews',
  {
    ...postColumns,
    rating: integer().notNull(),
    editedAt: text(),
    /** A hidden review leaves an empty row behind, so that posting it again cannot unhide it. */
    deleted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('reviews_user_route').on(table.userId, table.routeId),
    index('reviews_user').on(table.userId, table.status, table.createdAt, table.importId),
    index('reviews_route').on(table.routeId, table.status, table.createdAt, table.id),
  ],
);
