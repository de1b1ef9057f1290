import { type GroupMember, GROUPS_PER_MEMBER } from '@cengia/core/groups';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { found, Refusal } from '../../http/refusal';
import { markChanged, yieldTo } from '../../records/marks';
import { groupMembers, longestStandingFirst } from '../../tables/groups';
import { authorColumns, users } from '../../tables/members';
import { removeNotesBy, touchWholeList } from '../lists/records';
import { showOutings, withdrawOutings } from '../outings/ofGroups';
import { groupRecords } from './records';

export function membership(groupId: string, userId: string): SQL | undefined {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

export function membersOf(ctx: Context, groupId: string): GroupMember[] {
  return ctx.db
    .select({ ...authorColumns, role: groupMembers.role, joinedAt: groupMembers.joinedAt })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(...longestStandingFirst)
    .all();
}

export function groupIdsOf(ctx: Context, userId: string): string[] {
  const rows = ctx.db.select().from(groupMembers).where(eq(groupMembers.userId, userId)).all();

  return rows.map(({ groupId }) => groupId);
}

/** Whoever came or went gains or loses the group and its list. The rest see a new head count. */
function touchForRoster(ctx: Context, id: string, userId: string, event: string): void {
  groupRecords.touch(ctx, found(groupRecords.find(ctx, { id })));
  markChanged(ctx, userId, 'group', id, [event]);
  touchWholeList(ctx, id, userId);
}

export function enrol(
  ctx: Context,
  groupId: string,
  userId: string,
  role: GroupMember['role'],
): void {
  yieldTo(ctx, 'group', groupId, ['left']);

  if (groupIdsOf(ctx, userId).length >= GROUPS_PER_MEMBER) {
    throw new Refusal(409, 'too_many_groups', `You can be in at most ${GROUPS_PER_MEMBER} groups`);
  }

  const joinedAt = ctx.now().toISOString();

  ctx.db.insert(groupMembers).values({ groupId, userId, role, joinedAt }).run();
  touchForRoster(ctx, groupId, userId, 'created');
  showOutings(ctx, groupId, userId);
}

export function dropMember(ctx: Context, groupId: string, userId: string): void {
  removeNotesBy(ctx, groupId, userId);
  ctx.db.delete(groupMembers).where(membership(groupId, userId)).run();
  touchForRoster(ctx, groupId, userId, 'left');
  withdrawOutings(ctx, groupId, userId);
}
