import { firstRecentDay, type Sighting } from '@cengia/core/conditions';
import { latestDay, latestFirst, shiftDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import { HAZARDS } from '@cengia/core/routes';
import { and, desc, eq, gte, like, notExists, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { checkIns, isPublicClimb, namesHazard } from '../../tables/checkins';
import { conditionReports, hiddenSightings } from '../../tables/conditions';
import { authorColumns, users } from '../../tables/members';
import { authorIsShown } from '../blocks/visibility';

export const SIGHTINGS_A_PAGE = 30;

const ANY_CONDITION = '%';
const AFTER_EVERY_SIGHTING = ['9999', '', ''];

interface Search {
  routeId: string;
  viewerId: string | null;
  /** The `date`, `createdAt` and `id` of the sighting to go on from. */
  before?: string[];
  condition?: string;
}

type Finder = (ctx: Context, search: Search) => Sighting[];

/** The reader's today can be a day behind the latest on Earth. Their phone makes the exact cut. */
export function firstShownDay(ctx: Context): string {
  return firstRecentDay(shiftDay(latestDay(ctx.now()), -1));
}

function finderIn(
  source: Sighting['source'],
  table: typeof checkIns | typeof conditionReports,
  limit: number,
  only?: SQL,
): (ctx: Context, search: Search & { since: string }) => Sighting[] {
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

  return (ctx, { before = AFTER_EVERY_SIGHTING, condition = ANY_CONDITION, ...search }) =>
    newest(ctx.db)
      .all({ ...search, condition, date: before[0], at: before[1], id: before[2] })
      .map((row) => ({ ...row, source }));
}

function finderOf(limit: number, onlyCheckIns?: SQL): Finder {
  const finders = [
    finderIn('checkIn', checkIns, limit, and(isPublicClimb, onlyCheckIns)),
    finderIn('conditionReport', conditionReports, limit),
  ];

  return (ctx, search) => {
    const since = firstShownDay(ctx);

    return finders
      .flatMap((finder) => finder(ctx, { ...search, since }))
      .sort(latestFirst(({ date, createdAt, id }) => date + createdAt + id))
      .slice(0, limit);
  };
}

export const findPage = finderOf(SIGHTINGS_A_PAGE + 1);
const findHazard = finderOf(1, namesHazard);

/** The newest sighting of each hazard, whoever asks: a block must not hide a damaged cable. */
export function findHazards(ctx: Context, routeId: string): Sighting[] {
  return HAZARDS.flatMap((condition) => findHazard(ctx, { routeId, viewerId: null, condition }));
}
