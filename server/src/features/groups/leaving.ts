import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { requireOwn } from '../../records/ownership';
import { groupMembers, groupRemovals, memberIdsOf } from '../../tables/groups';
import { groupRecords } from './records';
import { dropMember, groupIdsOf, membership } from './roster';

function passOn(ctx: Context, id: string, ownerId: string): void {
  groupRecords.update(ctx, { id }, { ownerId });
  ctx.db.update(groupMembers).set({ role: 'owner' }).where(membership(id, ownerId)).run();
}

/** An owner passes the group to its longest-standing member. The last one out deletes it. */
export function leaveGroup(ctx: Context, userId: string, id: string): void {
  const group = groupRecords.read(ctx, userId, id);
  if (!group) return;

  const heirId = memberIdsOf(ctx, id).find((memberId) => memberId !== userId);
  if (!heirId) return groupRecords.remove(ctx, { id });

  dropMember(ctx, id, userId);
  if (group.ownerId === userId) passOn(ctx, id, heirId);
}

export function removeMember(ctx: Context, ownerId: string, groupId: string, userId: string): void {
  requireOwn(ctx, groupRecords, ownerId, groupId);

  if (userId === ownerId) return leaveGroup(ctx, ownerId, groupId);
  if (!memberIdsOf(ctx, groupId).includes(userId)) return;

  dropMember(ctx, groupId, userId);
  ctx.db.insert(groupRemovals).values({ groupId, userId }).run();
}

export function* leaveAllGroups(ctx: Context, userId: string): Steps {
  for (const id of groupIdsOf(ctx, userId)) yield leaveGroup(ctx, userId, id);

  ctx.db.delete(groupRemovals).where(eq(groupRemovals.userId, userId)).run();
}
