import { type ClimbTimes, DATE_PRECISIONS } from '@cengia/core/checkins';
import type { Grade } from '@cengia/core/routes';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routes } from './routes';

// SQLite uses a partial index only for a query that repeats its condition, with no parameter.
export const awaitsModerator = sql`proposed = 1 and declined = 0 and route_id is null`;

export const ownRoutes = sqliteTable(
  'own_routes',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    name: text().notNull(),
    place: text(),
    difficulty: integer().$type<Grade>(),
    gainM: integer(),
    altMaxM: integer(),
    note: text(),
    proposed: integer({ mode: 'boolean' }).notNull(),
    declined: integer({ mode: 'boolean' }).notNull().default(false),
    routeId: text().references(() => routes.id),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('own_routes_user').on(table.userId),
    index('own_routes_route')
      .on(table.routeId)
      .where(sql`route_id is not null`),
    index('own_routes_waiting').on(table.createdAt, table.id).where(awaitsModerator),
  ],
);

export const ownClimbs = sqliteTable(
  'own_climbs',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    ownRouteId: text()
      .notNull()
      .references(() => ownRoutes.id),
    date: text().notNull(),
    datePrecision: text({ enum: DATE_PRECISIONS }).notNull(),
    note: text(),
    rating: integer(),
    times: text({ mode: 'json' }).$type<ClimbTimes>(),
    partners: text({ mode: 'json' }).$type<string[]>().notNull(),
    imported: integer({ mode: 'boolean' }).notNull(),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('own_climbs_user').on(table.userId, table.ownRouteId, table.id),
    index('own_climbs_route').on(table.ownRouteId),
  ],
);
