import { CORRECTION_STATUSES } from '@cengia/core/corrections';
import type { FactChanges, RouteValues } from '@cengia/core/routes';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

export const corrections = sqliteTable(
  'corrections',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    changes: text({ mode: 'json' }).$type<FactChanges>().notNull(),
    basedOn: text({ mode: 'json' }).$type<RouteValues>().notNull().default({}),
    note: text(),
    status: text({ enum: CORRECTION_STATUSES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('corrections_user').on(table.userId, table.status),
    index('corrections_waiting').on(table.status, table.createdAt, table.id),
  ],
);
