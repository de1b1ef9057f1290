import { OFFER_STATUSES, type OfferedLine } from '@cengia/core/lineOffers';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

export const lineOffers = sqliteTable(
  'line_offers',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    createdAt: text().notNull(),
    line: text({ mode: 'json' }).$type<OfferedLine>().notNull(),
  },
  (table) => [
    index('line_offers_user').on(table.userId, table.status),
    index('line_offers_route').on(table.routeId),
    index('line_offers_waiting').on(table.status, table.createdAt, table.id),
  ],
);
