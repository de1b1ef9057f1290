import { POST_STATUSES } from '@cengia/core/reviews';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

export const tips = sqliteTable(
  'tips',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    routeId: text()
      .notNull()
      .references(() => routes.id),
    text: text().notNull(),
    status: text({ enum: POST_STATUSES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('tips_user').on(table.userId, table.status, table.createdAt),
    index('tips_route').on(table.routeId, table.status, table.createdAt),
  ],
);
