import {
  type NewOuting,
  type Outing,
  type OutingChanges,
  OUTINGS_PER_MEMBER,
} from '@cengia/core/outings';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { notFound, Refusal } from '../../http/refusal';
import { newInviteCode } from '../../records/inviteCode';
import { everHad } from '../../records/marks';
import { madeBefore, removeOwn, requireOwn } from '../../records/ownership';
import { redoing } from '../../records/redoing';
import { memberIdsOf } from '../../tables/groups';
import { outings } from '../../tables/outings';
import { requireRouteId } from '../routes/queries';
import { announce, announceEdit, isComing } from './news';
import { makeRoomInGroup } from './ofGroups';
import { outingRecords, requireOuting } from './records';

/** Each once, since a merge can have made one route of two. */
function knownRoutes(ctx: Context, routeIds: string[]): string[] {
  return [...new Set(routeIds)].map((id) => requireRouteId(ctx, id));
}

/** If the organiser has lost the group while the write waited, the outing stands without it. */
function ownGroup(ctx: Context, userId: string, groupId: string | null): string | null {
  if (!groupId || memberIdsOf(ctx, groupId).includes(userId)) return groupId;
  if (redoing() ?? everHad(ctx, userId, 'group', groupId)) return null;

  throw notFound();
}

export function createOuting(ctx: Context, organiserId: string, input: NewOuting): Outing {
  const { id } = input;
  if (madeBefore(ctx, outingRecords, organiserId, id)) return requireOuting(ctx, organiserId, id);

  if (countRows(ctx.db, outings, eq(outings.organiserId, organiserId)) >= OUTINGS_PER_MEMBER) {
    const message = `You can keep at most ${OUTINGS_PER_MEMBER} outings`;

    throw new Refusal(409, 'too_many_outings', message);
  }

  const groupId = ownGroup(ctx, organiserId, input.groupId);
  if (groupId) makeRoomInGroup(ctx, groupId);

  const outing = outingRecords.insert(ctx, {
    ...input,
    organiserId,
    routeIds: knownRoutes(ctx, input.routeIds),
    groupId,
    inviteCode: newInviteCode(),
    createdAt: ctx.now().toISOString(),
  });
  if (isComing(ctx, outing)) announce(ctx, outing, 'planned', organiserId);

  // Its link is in chats by the time of a restore, and is its guests' only way back.
  const made = requireOuting(ctx, organiserId, id);
  outingRecords.withdrawals.keepFor(ctx, { id }, { inviteCode: made.inviteCode });

  return made;
}

export function editOuting(
  ctx: Context,
  userId: string,
  id: string,
  changes: OutingChanges,
): Outing {
  const before = requireOwn(ctx, outingRecords, userId, id);
  const routeIds = changes.routeIds && knownRoutes(ctx, changes.routeIds);
  const groupId = changes.groupId && ownGroup(ctx, userId, changes.groupId);

  if (groupId && groupId !== before.groupId) {
    makeRoomInGroup(ctx, groupId);

    // It leaves one group before it enters another, so that a restore does not put it back there.
    if (before.groupId) outingRecords.update(ctx, before, { groupId: null });
  }

  const after = outingRecords.update(ctx, before, { ...changes, routeIds, groupId });
  announceEdit(ctx, before, after);

  return requireOuting(ctx, userId, id);
}

export function deleteOuting(ctx: Context, userId: string, id: string): void {
  const outing = outingRecords.find(ctx, { id });
  const isCalledOff = outing?.organiserId === userId && isComing(ctx, outing);

  if (isCalledOff) announce(ctx, outing, 'cancelled', userId);
  removeOwn(ctx, outingRecords, userId, id);
}

export function renewInvite(ctx: Context, userId: string, id: string): Outing {
  const outing = requireOwn(ctx, outingRecords, userId, id);
  outingRecords.update(ctx, outing, { inviteCode: newInviteCode() });

  return requireOuting(ctx, userId, id);
}
