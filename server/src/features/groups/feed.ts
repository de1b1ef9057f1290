import type { Page } from '@cengia/core/api';
import type { FeedEntry } from '@cengia/core/groups';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { notBlockedBy } from '../blocks/visibility';
import { checkIns } from '../checkins/tables';
import { authorColumns, users } from '../members/tables';
import { inGroup } from './roster';
import { groupMembers } from './tables';

const ENTRIES_PER_PAGE = 30;

const sortKey = z.tuple([z.string(), z.string(), z.int()]);
const AFTER_ALL: z.infer<typeof sortKey> = ['9999', '', 0];

// The row's number breaks ties, since every index holds it and none holds the id.
const row = sql<number>`${checkIns}.rowid`;
const latestFirst = [desc(checkIns.date), desc(checkIns.createdAt), desc(row)];
const beforeCursor = sql`(${checkIns.date}, ${checkIns.createdAt}, ${row})
  < (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('row')})`;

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
    .where(and(inArray(checkIns.userId, authors), eq(checkIns.imported, false), beforeCursor))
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
  const [date, createdAt, lastRow] = readCursor(cursor, sortKey) ?? AFTER_ALL;
  const rows = entriesBefore(ctx.db).all({ groupId, viewerId, date, createdAt, row: lastRow });

  return toPage(rows, ENTRIES_PER_PAGE, (last) => writeCursor(last.date, last.createdAt, last.row));
}
