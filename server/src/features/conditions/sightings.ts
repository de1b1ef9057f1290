import type { Received, Reply } from '@cengia/core/api';
import { type conditionApi, firstRecentDay, HAZARDS, type Sighting } from '@cengia/core/conditions';
import { latestDay, latestFirst, shiftDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import { and, desc, eq, gte, like, notExists, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { checkIns, isPublicClimb, namesHazard } from '../../tables/checkins';
import { conditionReports, hiddenSightings } from '../../tables/conditions';
import { authorColumns, users } from '../../tables/members';
import { authorIsShown } from '../blocks/visibility';
import { withDayOnly, withDaysOnly } from '../posts/dayOnly';
import { requireRoute } from '../routes/queries';

const SIGHTINGS_A_PAGE = 30;
const ANY_CONDITION = '%';

const cursorKey = z.tuple([z.string(), z.string(), z.string()]);
type CursorKey = z.infer<typeof cursorKey>;

const AFTER_EVERY_SIGHTING: CursorKey = ['9999', '', ''];

type Listing = typeof conditionApi.ofRoute;

interface Search {
  routeId: string;
  viewerId: string | null;
  since: string;
  before: CursorKey;
  condition: string;
}

type Finder = (ctx: Context, search: Search) => Sighting[];

function finderIn(
  source: Sighting['source'],
  table: typeof checkIns | typeof conditionReports,
  limit: number,
  only?: SQL,
): Finder {
  const { id, date, conditions, createdAt } = table;
  const given = sql.placeholder;
  const hiding = and(eq(hiddenSightings.userId, table.userId), eq(hiddenSightings.id, id));

  const newest = oncePer((db: Db) =>
    db
      .select({ id, date, conditions, createdAt, author: authorColumns })
      .from(table)
      .innerJoin(users, eq(users.id, table.userId))
      .where(
        and(
          eq(table.routeId, given('routeId')),
          gte(date, given('since')),
          sql`(${date}, ${createdAt}, ${id}) < (${given('date')}, ${given('at')}, ${given('id')})`,
          like(conditions, sql`'%"' || ${given('condition')} || '"%'`),
          authorIsShown,
          notExists(db.select().from(hiddenSightings).where(hiding)),
          only,
        ),
      )
      .orderBy(desc(date), desc(createdAt), desc(id))
      .limit(limit)
      .prepare(),
  );

  return (ctx, { before, ...search }) =>
    newest(ctx.db)
      .all({ ...search, date: before[0], at: before[1], id: before[2] })
      .map((row) => ({ ...row, source }));
}

function finderOf(limit: number, onlyCheckIns?: SQL): Finder {
  const finders = [
    finderIn('checkIn', checkIns, limit, and(isPublicClimb, onlyCheckIns)),
    finderIn('conditionReport', conditionReports, limit),
  ];

  return (ctx, search) =>
    finders
      .flatMap((finder) => finder(ctx, search))
      .sort(latestFirst(({ date, createdAt, id }) => date + createdAt + id))
      .slice(0, limit);
}

const findPage = finderOf(SIGHTINGS_A_PAGE + 1);
const findHazard = finderOf(1, namesHazard);

export function listSightings(
  ctx: Context,
  viewerId: string | null,
  { params, query }: Received<Listing>,
): Reply<Listing> {
  const routeId = requireRoute(ctx, params.id).id;
  // The reader's today can be a day behind the latest on Earth. Their phone makes the exact cut.
  const scope = { routeId, viewerId, since: firstRecentDay(shiftDay(latestDay(ctx.now()), -1)) };
  const before = readCursor(ctx, query.cursor, cursorKey) ?? AFTER_EVERY_SIGHTING;

  const listed = findPage(ctx, { ...scope, before, condition: ANY_CONDITION });
  const page = toPage(listed, SIGHTINGS_A_PAGE, (last) =>
    writeCursor(ctx, last.date, last.createdAt, last.id),
  );

  // A banner names nobody, and a block must not hide a damaged cable.
  const hazards = HAZARDS.flatMap((condition) =>
    findHazard(ctx, { ...scope, viewerId: null, before: AFTER_EVERY_SIGHTING, condition }),
  );

  return { ...withDaysOnly(page), hazards: hazards.map(withDayOnly) };
}
