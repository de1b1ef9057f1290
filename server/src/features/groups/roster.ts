import type { GroupMember } from '@cengia/core/groups';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { groupMembers } from '../../tables/groups';
import { authorColumns, users } from '../../tables/members';

export const inGroup = eq(groupMembers.groupId, sql.placeholder('groupId'));
export const isMembership = and(inGroup, eq(groupMembers.userId, sql.placeholder('userId')));

const membership = prepared((db) =>
  db.select({ userId: groupMembers.userId }).from(groupMembers).where(isMembership),
);

const roster = prepared((db) =>
  db
    .select({ ...authorColumns, role: groupMembers.role, joinedAt: groupMembers.joinedAt })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(inGroup)
    .orderBy(groupMembers.joinedAt, sql`${groupMembers}.rowid`),
);

export function isMember(ctx: Context, groupId: string, userId: string): boolean {
  return membership(ctx.db).get({ groupId, userId }) !== undefined;
}

/** Longest-standing first. */
export function membersOf(ctx: Context, groupId: string): GroupMember[] {
  return roster(ctx.db).all({ groupId });
}

export function memberIdsOf(ctx: Context, groupId: string): string[] {
  return membersOf(ctx, groupId).map(({ id }) => id);
}
