import type { Condition } from '@cengia/core/conditions';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

export const conditionReports = sqliteTable(
  'condition_reports',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    date: text().notNull(),
    conditions: text({ mode: 'json' }).$type<Condition[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('condition_reports_user').on(table.userId),
    index('condition_reports_route_date').on(table.routeId, table.date),
  ],
);

/** The reports and check-ins whose conditions a moderator has hidden, under their authors. */
export const hiddenSightings = sqliteTable(
  'hidden_sightings',
  {
    userId: memberIdColumn(),
    id: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
