import {
  CHECK_INS_MAX,
  type CheckIn,
  IMPORTED_CHECK_INS_MAX,
  isPublic,
} from '@cengia/core/checkins';
import { VISITS_A_DATE, VISITS_A_ROUTE_AND_DATE } from '@cengia/core/conditions';
import { latestDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { Refusal } from '../../http/refusal';
import { checkIns, isPublicClimb } from '../../tables/checkins';

const given = sql.placeholder;
const ofMember = eq(checkIns.userId, given('userId'));
const ofOneKind = and(ofMember, eq(checkIns.imported, given('imported')));

const logbookSize = oncePer((db: Db) =>
  db.select({ count: count() }).from(checkIns).where(ofOneKind).prepare(),
);

const climbsOnDate = oncePer((db: Db) =>
  db
    .select({ routeId: checkIns.routeId })
    .from(checkIns)
    .where(and(ofMember, isPublicClimb, eq(checkIns.date, given('date'))))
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

/** For a check-in that is new, moves or becomes public. The others earn nothing, so fill no day. */
export function checkDate(ctx: Context, checkIn: CheckIn): void {
  const { userId, routeId, date } = checkIn;
  refuseFuture(ctx, date);

  if (isPublic(checkIn)) refuseFullDay(climbsOnDate(ctx.db).all({ userId, date }), routeId);
}

export function checkRoomInLogbook(
  ctx: Context,
  { userId, imported }: Pick<CheckIn, 'userId' | 'imported'>,
  added = 1,
): void {
  const most = imported ? IMPORTED_CHECK_INS_MAX : CHECK_INS_MAX;
  const size = logbookSize(ctx.db).get({ userId, imported: Number(imported) })?.count ?? 0;

  if (size + added > most)
    throw new Refusal(409, 'logbook_full', `A logbook takes at most ${most} of these`);
}
