import type { CheckIn, CheckInChanges, NewCheckIn } from '@cengia/core/checkins';
import { latestDay } from '@cengia/core/days';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { madeBefore, removeOwn, requireOwn } from '../../records/ownership';
import { checkIns } from '../../tables/checkins';
import { requireRoute } from '../routes/queries';
import { catchUpStats } from '../scores/stats';
import { checkInRecords } from './records';

export function refuseFuture(ctx: Context, date: string): void {
  if (date > latestDay(ctx.now())) {
    throw new Refusal(422, 'future_date', 'The date cannot be in the future');
  }
}

function anyCheckInOn(ctx: Context, userId: string, routeId: string): CheckIn | undefined {
  return ctx.db
    .select()
    .from(checkIns)
    .where(and(eq(checkIns.userId, userId), eq(checkIns.routeId, routeId)))
    .get();
}

export function createCheckIn(ctx: Context, userId: string, input: NewCheckIn): CheckIn {
  const existing =
    madeBefore(ctx, checkInRecords, userId, input.id) ??
    (input.imported ? anyCheckInOn(ctx, userId, input.routeId) : undefined);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);
  refuseFuture(ctx, input.date);

  return checkInRecords.insert(ctx, { ...input, userId, createdAt: ctx.now().toISOString() });
}

export function editCheckIn(
  ctx: Context,
  userId: string,
  id: string,
  changes: CheckInChanges,
): CheckIn {
  const checkIn = requireOwn(ctx, checkInRecords, userId, id);
  if (changes.date) refuseFuture(ctx, changes.date);

  return checkInRecords.update(ctx, checkIn, changes);
}

export function removeCheckIn(ctx: Context, userId: string, id: string): void {
  // A badge that this climb has earned since its route was corrected is kept.
  catchUpStats(ctx, userId);
  removeOwn(ctx, checkInRecords, userId, id);
}
