import type { Condition } from '@cengia/core/conditions';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    routeId: text()
      .notNull()
      .references(() => routes.id),
    date: text().notNull(),
    note: text(),
    rating: integer(),
    conditions: text({ mode: 'json' }).$type<Condition[]>().notNull(),
    imported: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('check_ins_user_route').on(table.userId, table.routeId, table.date),
    index('check_ins_user_date').on(table.userId, table.imported, table.date, table.createdAt),
    index('check_ins_route_date').on(table.routeId, table.date),
  ],
);
