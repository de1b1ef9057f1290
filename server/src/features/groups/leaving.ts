import type { News } from '@cengia/core/inbox';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import type { Steps } from '../../db/transaction';
import { markChanged, yieldTo } from '../../records/marks';
import { removeOwn, requireOwn } from '../../records/ownership';
import { redoing } from '../../records/redoing';
import { withdrawal } from '../../records/withdrawals';
import { groupMembers, groupRemovals, memberIdsOf } from '../../tables/groups';
import { notify } from '../inbox/notify';
import { barFromOutings } from '../outings/ofGroups';
import { groupRecords } from './records';
import { dropMember, groupIdsOf, membership } from './roster';

type Change = Extract<News, { kind: 'group_changed' }>['change'];

function newsOf(change: Change, group: { id: string; name: string }): News {
  return { kind: 'group_changed', change, groupId: group.id, groupName: group.name };
}

function passOn(ctx: Context, id: string, ownerId: string): void {
  const group = groupRecords.update(ctx, { id }, { ownerId });

  ctx.db.update(groupMembers).set({ role: 'owner' }).where(membership(id, ownerId)).run();
  notify(ctx, ownerId, newsOf('inherited', group));
}

/** An owner passes the group to its longest-standing member. The last one out deletes it. */
const leave = withdrawal('group left', (ctx, userId: string, id: string) => {
  const group = groupRecords.read(ctx, userId, id);
  // A restore has lost their joining too, which a phone must not send again.
  if (!group) return markChanged(ctx, userId, 'group', id, ['left']);

  const heirId = memberIdsOf(ctx, id).find((memberId) => memberId !== userId);
  if (!heirId) return groupRecords.remove(ctx, { id });

  dropMember(ctx, id, userId);
  if (group.ownerId === userId) passOn(ctx, id, heirId);
});

export function leaveGroup(ctx: Context, userId: string, id: string): void {
  yieldTo(ctx, 'group', id, ['created']);

  if (redoing() ?? groupRecords.read(ctx, userId, id)) leave(ctx, userId, id);
}

const keepOut = withdrawal('kept out of group', (ctx, userId: string, groupId: string) => {
  ctx.db.insert(groupRemovals).values({ groupId, userId }).onConflictDoNothing().run();
});

export function removeMember(ctx: Context, ownerId: string, groupId: string, userId: string): void {
  const group = requireOwn(ctx, groupRecords, ownerId, groupId);

  if (userId === ownerId) return leaveGroup(ctx, ownerId, groupId);
  if (!memberIdsOf(ctx, groupId).includes(userId)) return;

  leave(ctx, userId, groupId);
  keepOut(ctx, userId, groupId);
  barFromOutings(ctx, groupId, userId);
  notify(ctx, userId, newsOf('removed', group));
}

export function deleteGroup(ctx: Context, ownerId: string, id: string): void {
  const group = groupRecords.read(ctx, ownerId, id);
  const others = memberIdsOf(ctx, id).filter((memberId) => memberId !== ownerId);

  removeOwn(ctx, groupRecords, ownerId, id);
  if (group) for (const userId of others) notify(ctx, userId, newsOf('deleted', group), ownerId);
}

const forgetRemovals = withdrawal('group removals forgotten', (ctx, userId: string) => {
  ctx.db.delete(groupRemovals).where(eq(groupRemovals.userId, userId)).run();
});

export function* leaveAllGroups(ctx: Context, userId: string): Steps {
  for (const id of groupIdsOf(ctx, userId)) yield leaveGroup(ctx, userId, id);

  const isTheirs = eq(groupRemovals.userId, userId);
  if (countRows(ctx.db, groupRemovals, isTheirs) > 0) forgetRemovals(ctx, userId);
}
