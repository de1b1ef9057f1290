import { type ClimbTimes, DATE_PRECISIONS } from '@cengia/core/checkins';
import type { Condition } from '@cengia/core/conditions';
import { HAZARDS } from '@cengia/core/routes';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

const hazardTests = HAZARDS.map((hazard) => `instr(conditions, '${hazard}')`);

// SQLite uses a partial index only for a query that repeats its condition, with no parameter.
export const namesHazard = sql.raw(`${hazardTests.join(' + ')} > 0`);

/** Whatever others can read, down to a total, is made of these check-ins alone. */
export const isSharedClimb = sql`kept_private = 0`;

/** Those of them that others see one by one, and that rankings count. It is core's `isPublic`. */
export const isPublicClimb = sql`imported = 0 and ${isSharedClimb} and date_precision = 'day'`;

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    date: text().notNull(),
    datePrecision: text({ enum: DATE_PRECISIONS }).notNull().default('day'),
    note: text(),
    rating: integer(),
    conditions: text({ mode: 'json' }).$type<Condition[]>().notNull(),
    times: text({ mode: 'json' }).$type<ClimbTimes>(),
    partners: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    keptPrivate: integer({ mode: 'boolean' }).notNull().default(false),
    imported: integer({ mode: 'boolean' }).notNull(),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('check_ins_logbook').on(
      table.userId,
      table.imported,
      table.keptPrivate,
      table.datePrecision,
      table.date,
      table.createdAt,
    ),
    index('check_ins_climbed').on(table.userId, table.routeId, table.keptPrivate, table.date),
    index('check_ins_route').on(table.routeId),
    // With the member, so that a route's ranking is counted from this index alone.
    index('check_ins_route_date')
      .on(table.routeId, table.date, table.createdAt, table.userId)
      .where(isPublicClimb),
    index('check_ins_hazards')
      .on(table.routeId, table.date, table.createdAt, table.id)
      .where(namesHazard),
  ],
);

const { id, userId, routeId, date, rating, conditions, createdAt } = checkIns;

/** All that a reply to someone else may read of a check-in. A new column is private. */
export const publicClimbColumns = { id, userId, routeId, date, rating, conditions, createdAt };
