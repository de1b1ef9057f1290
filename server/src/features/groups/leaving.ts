import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { groupMembers, groupRemovals, groups } from '../../tables/groups';
import { markWholeList, updateList } from '../lists/storage';
import { loadGroup, markGroup, ownedGroup } from './access';
import { groupIdsOf, removeGroup } from './queries';
import { isMember, isMembership, memberIdsOf } from './roster';

function dropMember(ctx: Context, groupId: string, userId: string): void {
  markGroup(ctx, groupId);
  markWholeList(ctx, [userId], groupId);

  ctx.db.delete(groupMembers).where(isMembership).run({ groupId, userId });
}

function passOn(ctx: Context, groupId: string, userId: string): void {
  ctx.db.update(groups).set({ ownerId: userId }).where(eq(groups.id, groupId)).run();
  ctx.db.update(groupMembers).set({ role: 'owner' }).where(isMembership).run({ groupId, userId });
  updateList(ctx, groupId, { ownerId: userId });
}

/** An owner passes the group to its longest-standing member. The last one out deletes it. */
export function leaveGroup(ctx: Context, userId: string, id: string): void {
  const group = loadGroup(ctx, userId, id);
  if (!group) return;

  const heirId = memberIdsOf(ctx, id).find((memberId) => memberId !== userId);
  if (!heirId) return removeGroup(ctx, userId, id);

  dropMember(ctx, id, userId);
  if (group.ownerId === userId) passOn(ctx, id, heirId);
}

export function removeMember(ctx: Context, ownerId: string, groupId: string, userId: string): void {
  ownedGroup.beforeEdit(ctx, ownerId, groupId);

  if (userId === ownerId) return leaveGroup(ctx, ownerId, groupId);
  if (!isMember(ctx, groupId, userId)) return;

  dropMember(ctx, groupId, userId);
  ctx.db.insert(groupRemovals).values({ groupId, userId }).run();
}

export function forgetGroups(ctx: Context, userId: string): void {
  for (const id of groupIdsOf(ctx, userId)) leaveGroup(ctx, userId, id);

  ctx.db.delete(groupRemovals).where(eq(groupRemovals.userId, userId)).run();
}
