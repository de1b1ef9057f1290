import { EDIT_KINDS } from '@cengia/core/moderation';
import type { RouteFacts, RouteValues, SeenHazard } from '@cengia/core/routes';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { RequiredText } from '../db/columns';
import { memberIdColumn, users } from './members';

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
    /** An edit of the closure stands against any that a catalogue had checked by this day. */
    closureSettledOn: text(),
    /** Of a duplicate: the route that has taken its place. That one is never a duplicate itself. */
    mergedInto: text(),
    /** Until all of members' records have followed it there. */
    isMerging: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [uniqueIndex('routes_updated').on(table.updatedAt)],
);

/** The log of what moderators have done to each route. */
export const routeEdits = sqliteTable(
  'route_edits',
  {
    number: integer().primaryKey(),
    /** Not the number, which a restored database would give out again. */
    id: text().notNull(),
    routeId: routeIdColumn(),
    kind: text({ enum: EDIT_KINDS }).notNull(),
    editorId: text().references(() => users.id),
    before: text({ mode: 'json' }).$type<RouteValues>().notNull(),
    after: text({ mode: 'json' }).$type<RouteValues>().notNull(),
    /** Those of `before` that moderators had set. */
    replaced: text({ mode: 'json' }).$type<Partial<RouteFacts>>().notNull(),
    duplicateId: text().references(() => routes.id),
    createdAt: text(),
  },
  (table) => [
    index('route_edits_route').on(table.routeId),
    index('route_edits_editor').on(table.editorId),
  ],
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
