import type { RouteFacts, SeenHazard } from '@cengia/core/routes';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { RequiredText } from '../db/columns';
import { memberIdColumn } from './members';

export const routes = sqliteTable(
  'routes',
  {
    id: text().primaryKey(),
    checkinCount: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The path of the route's track on this server. It changes when the track does. */
    gpxPath: text(),
    retired: integer({ mode: 'boolean' }).notNull().default(false),
    addedByModerator: integer({ mode: 'boolean' }).notNull().default(false),
    updatedAt: text().notNull(),
    /** The bundled facts with `edits` on top. */
    facts: text({ mode: 'json' }).$type<RouteFacts>().notNull(),
    /** The facts that moderators set, which no newer catalogue replaces. */
    edits: text({ mode: 'json' }).$type<Partial<RouteFacts>>().notNull().default({}),
    hazards: text({ mode: 'json' }).$type<SeenHazard[]>().notNull().default([]),
    editions: text({ mode: 'json' }).$type<Record<string, string>>(),
  },
  (table) => [uniqueIndex('routes_updated').on(table.updatedAt)],
);

/** The one rating of each member that counts towards a route's average. */
export const votes = sqliteTable(
  'votes',
  {
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    rating: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.routeId] }),
    index('votes_route').on(table.routeId, table.rating),
  ],
);

/** A column that names a route. */
export function routeIdColumn(): RequiredText {
  return text()
    .notNull()
    .references(() => routes.id);
}
