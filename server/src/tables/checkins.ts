import type { Condition } from '@cengia/core/conditions';
import { HAZARDS } from '@cengia/core/routes';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

const hazardTests = HAZARDS.map((hazard) => `instr(conditions, '${hazard}')`);

// SQLite uses a partial index only for a query that repeats its condition, with no parameter.
export const namesHazard = sql.raw(`${hazardTests.join(' + ')} > 0`);

/** The check-ins that others see and rankings count. An imported one may have no true date. */
export const isPublicClimb = sql`imported = 0`;

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    date: text().notNull(),
    note: text(),
    rating: integer(),
    conditions: text({ mode: 'json' }).$type<Condition[]>().notNull(),
    imported: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('check_ins_logbook').on(table.userId, table.imported, table.date, table.createdAt),
    index('check_ins_climbed').on(table.userId, table.routeId, table.date),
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
