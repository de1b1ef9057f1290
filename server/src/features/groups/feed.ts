import type { Page } from '@cengia/core/api';
import type { FeedEntry } from '@cengia/core/groups';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { checkIns, notImported } from '../../tables/checkins';
import { groupMembers } from '../../tables/groups';
import { authorColumns, users } from '../../tables/members';
import { notBlockedBy } from '../blocks/visibility';
import { inGroup } from './roster';

const ENTRIES_PER_PAGE = 30;

const sortKey = z.tuple([z.string(), z.string(), z.string(), z.int()]);
const AFTER_ALL: z.infer<typeof sortKey> = ['9999', '', '', 0];

const given = sql.placeholder;

// The order of the logbooks' index, whose route and row number break ties.
const row = sql<number>`${checkIns}.rowid`;
const order = [checkIns.date, checkIns.createdAt, checkIns.routeId, row];
const latestFirst = order.map(desc);
const beforeCursor = sql`${order}
  < (${given('date')}, ${given('createdAt')}, ${given('routeId')}, ${given('row')})`;

// The page is picked from the index alone, and SQLite leaves each member's logbook as soon as it
// is too old to make the page. Only the chosen rows are then read.
const entriesBefore = prepared((db) => {
  const authors = db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(and(inGroup, notBlockedBy(sql.placeholder('viewerId'), groupMembers.userId)));

  const page = db
    .select({ row })
    .from(checkIns)
    .where(and(inArray(checkIns.userId, authors), notImported, beforeCursor))
    .orderBy(...latestFirst)
    .limit(fixedLimit(ENTRIES_PER_PAGE + 1));

  const { id, userId, routeId, date, rating, conditions, createdAt } = checkIns;

  return db
    .select({
      id,
      userId,
      routeId,
      date,
      rating,
      conditions,
      createdAt,
      row,
      author: authorColumns,
    })
    .from(checkIns)
    .innerJoin(users, eq(users.id, userId))
    .where(inArray(row, page))
    .orderBy(...latestFirst);
});

export function readFeed(
  ctx: Context,
  viewerId: string,
  groupId: string,
  cursor: string | undefined,
): Page<FeedEntry> {
  const [date, createdAt, routeId, lastRow] = readCursor(cursor, sortKey) ?? AFTER_ALL;
  const mark = { date, createdAt, routeId, row: lastRow };
  const rows = entriesBefore(ctx.db).all({ groupId, viewerId, ...mark });

  return toPage(rows, ENTRIES_PER_PAGE, (last) =>
    writeCursor(last.date, last.createdAt, last.routeId, last.row),
  );
}
