import type { CheckIn, CheckInChanges, NewCheckIn } from '@cengia/core/checkins';
import { latestDay } from '@cengia/core/days';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { prepared } from '../../db/prepared';
import { Refusal } from '../../http/refusal';
import { checkIns } from '../../tables/checkins';
import { adjustTotals } from '../routes/queries';
import { refreshVote } from '../routes/votes';
import { eventOfClimb } from '../scores/events';
import { addPoints, takePoints } from '../scores/ledger';
import { catchUpStats, refreshStats } from '../scores/stats';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';

const deleteCheckIn = prepared((db) =>
  db.delete(checkIns).where(eq(checkIns.id, sql.placeholder('id'))),
);

const insertCheckIn = prepared((db) =>
  db.insert(checkIns).values({
    id: sql.placeholder('id'),
    userId: sql.placeholder('userId'),
    routeId: sql.placeholder('routeId'),
    date: sql.placeholder('date'),
    note: sql.placeholder('note'),
    rating: sql.placeholder('rating'),
    conditions: sql.placeholder('conditions'),
    imported: sql.placeholder('imported'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

const ownCheckIn = new Ownership<CheckIn>(
  'checkIn',
  finderBy(checkIns, checkIns.id),
  (checkIn, userId) => checkIn.userId === userId,
);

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
    ownCheckIn.beforeCreate(ctx, userId, input.id) ??
    (input.imported ? anyCheckInOn(ctx, userId, input.routeId) : undefined);
  if (existing) return existing;

  // First, since it also refuses an unknown route. A later refusal rolls it back.
  adjustTotals(ctx, input.routeId, { checkinCount: 1 });
  refuseFuture(ctx, input.date);

  const checkIn = { userId, createdAt: ctx.now().toISOString(), ...input };
  insertCheckIn(ctx.db).run(checkIn);
  markChanged(ctx, userId, 'checkIn', checkIn.id);

  if (checkIn.rating !== null) refreshVote(ctx, checkIn);
  if (!checkIn.imported) addPoints(ctx, eventOfClimb(checkIn));
  refreshStats(ctx, userId);

  return checkIn;
}

export function editCheckIn(
  ctx: Context,
  userId: string,
  id: string,
  changes: CheckInChanges,
): CheckIn {
  const before = ownCheckIn.beforeEdit(ctx, userId, id);
  const checkIn = { ...before, ...changes };
  refuseFuture(ctx, checkIn.date);

  ctx.db.update(checkIns).set(checkIn).where(eq(checkIns.id, id)).run();
  markChanged(ctx, userId, 'checkIn', id);
  refreshVote(ctx, checkIn);

  if (checkIn.date !== before.date && !checkIn.imported) {
    takePoints(ctx, eventOfClimb(before));
    addPoints(ctx, eventOfClimb(checkIn));
  }

  return checkIn;
}

function erase(ctx: Context, checkIn: CheckIn): void {
  deleteCheckIn(ctx.db).run(checkIn);

  adjustTotals(ctx, checkIn.routeId, { checkinCount: -1 });
  if (checkIn.rating !== null) refreshVote(ctx, checkIn);
  if (!checkIn.imported) takePoints(ctx, eventOfClimb(checkIn));
}

export function removeCheckIn(ctx: Context, userId: string, id: string): void {
  const checkIn = ownCheckIn.beforeRemove(ctx, userId, id);
  if (!checkIn) return;

  // A badge that this climb has earned since its route was corrected is kept.
  catchUpStats(ctx, userId);
  erase(ctx, checkIn);
  refreshStats(ctx, userId);
}

export function forgetCheckIns(ctx: Context, userId: string): void {
  const logbook = ctx.db.select().from(checkIns).where(eq(checkIns.userId, userId)).all();

  for (const checkIn of logbook) erase(ctx, checkIn);
}
