import { POST_STATUSES } from '@cengia/core/reviews';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

export const reviews = sqliteTable(
  'reviews',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    routeId: text()
      .notNull()
      .references(() => routes.id),
    rating: integer().notNull(),
    text: text().notNull(),
    status: text({ enum: POST_STATUSES }).notNull(),
    createdAt: text().notNull(),
    editedAt: text(),
  },
  (table) => [
    uniqueIndex('reviews_user_route').on(table.userId, table.routeId),
    index('reviews_route').on(table.routeId, table.status, table.createdAt),
  ],
);
