import { type Condition, HAZARDS } from '@cengia/core/conditions';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from '../members/tables';
import { routeIdColumn } from '../routes/tables';

const hazardTests = HAZARDS.map((hazard) => `instr(conditions, '${hazard}')`);

/** A query must repeat this, with no parameter, to search only the few check-ins that meet it. */
export const namesHazard = sql.raw(`${hazardTests.join(' + ')} > 0`);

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
    index('check_ins_user_route').on(table.userId, table.routeId, table.date),
    index('check_ins_user_date').on(table.userId, table.imported, table.date, table.createdAt),
    index('check_ins_route_date').on(table.routeId, table.date, table.createdAt),
    index('check_ins_hazards')
      .on(table.routeId, table.date, table.createdAt, table.id)
      .where(namesHazard),
  ],
);
