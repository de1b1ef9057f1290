import { completeClimb, withWholeDate } from '@cengia/core/checkins';
import {
  type NewOwnClimb,
  OWN_CLIMBS_MAX,
  type OwnClimb,
  type OwnClimbChanges,
} from '@cengia/core/ownRoutes';

import type { Context } from '../../context';
import { everHad } from '../../records/marks';
import { madeBefore, removeOwn, requireOwn } from '../../records/ownership';
import { ownClimbs } from '../../tables/ownRoutes';
import { refuseFuture } from '../checkins/limits';
import { editCheckIn, removeCheckIn } from '../checkins/queries';
import { checkRoomIn } from './limits';
import { ownClimbRecords, ownRouteRecords } from './records';

export function createOwnClimb(ctx: Context, userId: string, input: NewOwnClimb): OwnClimb {
  const existing = madeBefore(ctx, ownClimbRecords, userId, input.id);
  if (existing) return existing;

  const climb = { ...completeClimb(input), userId, createdAt: ctx.now().toISOString() };

  requireOwn(ctx, ownRouteRecords, userId, climb.ownRouteId);
  refuseFuture(ctx, climb.date);
  checkRoomIn(ctx, ownClimbs, userId, OWN_CLIMBS_MAX);

  return ownClimbRecords.insert(ctx, climb);
}

// A phone may have queued an edit or a deletion before the climb became a check-in.

export function editOwnClimb(
  ctx: Context,
  userId: string,
  id: string,
  given: OwnClimbChanges,
): void {
  if (everHad(ctx, userId, 'checkIn', id)) {
    editCheckIn(ctx, userId, id, given);
    return;
  }

  const climb = requireOwn(ctx, ownClimbRecords, userId, id);
  const changes = withWholeDate(given, climb);

  if (changes.date) refuseFuture(ctx, changes.date);
  ownClimbRecords.update(ctx, climb, changes);
}

export function removeOwnClimb(ctx: Context, userId: string, id: string): void {
  if (everHad(ctx, userId, 'checkIn', id)) removeCheckIn(ctx, userId, id);

  removeOwn(ctx, ownClimbRecords, userId, id);
}
