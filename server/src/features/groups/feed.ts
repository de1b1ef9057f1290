import type { Page } from '@cengia/core/api';
import type { FeedEntry } from '@cengia/core/groups';
import { oncePer } from '@cengia/core/memo';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { checkIns, isPublicClimb, publicClimbColumns } from '../../tables/checkins';
import { groupMembers } from '../../tables/groups';
import { authorColumns, users } from '../../tables/members';
import { authorIsShown } from '../blocks/visibility';
import { withDaysOnly } from '../posts/dayOnly';

const ENTRIES_PER_PAGE = 30;

const sortKey = z.tuple([z.string(), z.string(), z.int()]);
const AFTER_ALL: z.infer<typeof sortKey> = ['9999', '', 0];

const given = sql.placeholder;

// The order of the logbooks' index, whose row number breaks ties.
const row = sql<number>`${checkIns}.rowid`;
const order = [checkIns.date, checkIns.createdAt, row];
const latestFirst = order.map(desc);
const beforeCursor = sql`${order} < (${given('date')}, ${given('createdAt')}, ${given('row')})`;

// The page is picked from the index alone, and SQLite leaves each member's logbook as soon as it
// is too old to make the page. Only the chosen rows are then read.
const entriesBefore = oncePer((db: Db) => {
  const authors = db
    .select({ userId: users.id })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(eq(groupMembers.groupId, given('groupId')), authorIsShown));

  const page = db
    .select({ row })
    .from(checkIns)
    .where(and(inArray(checkIns.userId, authors), isPublicClimb, beforeCursor))
    .orderBy(...latestFirst)
    .limit(ENTRIES_PER_PAGE + 1);

  return db
    .select({ ...publicClimbColumns, row, author: authorColumns })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.userId))
    .where(inArray(row, page))
    .orderBy(...latestFirst)
    .prepare();
});

export function readFeed(
  ctx: Context,
  viewerId: string,
  groupId: string,
  cursor: string | undefined,
): Page<FeedEntry> {
  const [date, createdAt, lastRow] = readCursor(ctx, cursor, sortKey) ?? AFTER_ALL;
  const rows = entriesBefore(ctx.db).all({ groupId, viewerId, date, createdAt, row: lastRow });

  const page = toPage(rows, ENTRIES_PER_PAGE, (last) =>
    writeCursor(ctx, last.date, last.createdAt, last.row),
  );

  return withDaysOnly(page);
}
