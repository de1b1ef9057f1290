import { CHECK_INS_MAX, IMPORTED_CHECK_INS_MAX } from '@cengia/core/checkins';
import { VISITS_A_DATE, VISITS_A_ROUTE_AND_DATE } from '@cengia/core/conditions';
import { latestDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { Refusal } from '../../http/refusal';
import { checkIns } from '../../tables/checkins';

type Climb = Pick<typeof checkIns.$inferSelect, 'userId' | 'routeId' | 'date' | 'imported'>;

const given = sql.placeholder;
const ofOneKind = and(
  eq(checkIns.userId, given('userId')),
  eq(checkIns.imported, given('imported')),
);

const logbookSize = oncePer((db: Db) =>
  db.select({ count: count() }).from(checkIns).where(ofOneKind).prepare(),
);

const climbsOnDate = oncePer((db: Db) =>
  db
    .select({ routeId: checkIns.routeId })
    .from(checkIns)
    .where(and(ofOneKind, eq(checkIns.date, given('date'))))
    .prepare(),
);

export function refuseFuture(ctx: Context, date: string): void {
  if (date > latestDay(ctx.now())) {
    throw new Refusal(422, 'future_date', 'The date cannot be in the future');
  }
}

/** Given what a member already has for one date, refuses more than a day can hold. */
export function refuseFullDay(sameDay: { routeId: string }[], routeId: string): void {
  const sameRoute = sameDay.filter((visit) => visit.routeId === routeId);
  if (sameDay.length < VISITS_A_DATE && sameRoute.length < VISITS_A_ROUTE_AND_DATE) return;

  const message = `One date takes at most ${VISITS_A_DATE}, and ${VISITS_A_ROUTE_AND_DATE} of one route`;
  throw new Refusal(409, 'day_full', message);
}

/** For a new check-in, and one that moves. Imported ones earn nothing, and many share a date. */
export function checkDate(ctx: Context, { userId, routeId, date, imported }: Climb): void {
  refuseFuture(ctx, date);

  if (!imported) refuseFullDay(climbsOnDate(ctx.db).all({ userId, date, imported: 0 }), routeId);
}

export function checkRoomInLogbook(ctx: Context, { userId, imported }: Climb): void {
  const most = imported ? IMPORTED_CHECK_INS_MAX : CHECK_INS_MAX;
  const size = logbookSize(ctx.db).get({ userId, imported: Number(imported) })?.count ?? 0;

  if (size >= most)
    throw new Refusal(409, 'logbook_full', `A logbook takes at most ${most} of these`);
}
