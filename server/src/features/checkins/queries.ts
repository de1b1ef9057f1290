import { isDeepStrictEqual } from 'node:util';

import {
  type CheckIn,
  type CheckInChanges,
  completeCheckIn,
  isPublic,
  isTick,
  type NewCheckIn,
  withWholeDate,
} from '@cengia/core/checkins';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { idTaken } from '../../http/refusal';
import { madeBefore, removeOwn, requireOwn } from '../../records/ownership';
import { checkIns } from '../../tables/checkins';
import { conditionReports } from '../../tables/conditions';
import { dropReports } from '../posts/reports';
import { requireRouteId } from '../routes/queries';
import { catchUpStats } from '../scores/stats';
import { checkDate, checkRoomInLogbook } from './limits';
import { checkInRecords } from './records';

const findConditionReport = finderBy(conditionReports, conditionReports.id);

function anyCheckInOn(ctx: Context, userId: string, routeId: string): CheckIn | undefined {
  return ctx.db
    .select()
    .from(checkIns)
    .where(and(eq(checkIns.userId, userId), eq(checkIns.routeId, routeId)))
    .get();
}

/** `hasRoom` is for a batch, which counts the logbook once for all of its check-ins. */
export function createCheckIn(
  ctx: Context,
  userId: string,
  input: NewCheckIn,
  { hasRoom = false } = {},
): CheckIn {
  const checkIn = { ...completeCheckIn(input), userId, createdAt: ctx.now().toISOString() };

  const existing =
    madeBefore(ctx, checkInRecords, userId, input.id) ??
    (isTick(checkIn) ? anyCheckInOn(ctx, userId, input.routeId) : undefined);
  if (existing) return existing;

  // Reports and verdicts name the conditions of either by this id alone.
  if (findConditionReport(ctx, input.id)) throw idTaken();

  requireRouteId(ctx, input.routeId);
  checkDate(ctx, checkIn);
  if (!hasRoom) checkRoomInLogbook(ctx, checkIn);

  return checkInRecords.insert(ctx, checkIn);
}

export function editCheckIn(
  ctx: Context,
  userId: string,
  id: string,
  given: CheckInChanges,
): CheckIn {
  const checkIn = requireOwn(ctx, checkInRecords, userId, id);
  const changes = withWholeDate(given, checkIn);
  const edited = { ...checkIn, ...changes };

  if (edited.date !== checkIn.date || !isPublic(checkIn)) checkDate(ctx, edited);

  if (!isPublic(edited) || !isDeepStrictEqual(edited.conditions, checkIn.conditions)) {
    dropReports(ctx, { targetType: 'conditions', targetId: id }, 'dismissed');
  }

  return checkInRecords.update(ctx, checkIn, changes);
}

export function removeCheckIn(ctx: Context, userId: string, id: string): void {
  // A badge that this climb has earned since its route was corrected is kept.
  catchUpStats(ctx, userId);
  removeOwn(ctx, checkInRecords, userId, id);
}
