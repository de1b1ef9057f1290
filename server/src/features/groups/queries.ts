import { randomBytes } from 'node:crypto';

import {
  type Group,
  type GroupMember,
  GROUPS_PER_MEMBER,
  type NewGroup,
} from '@cengia/core/groups';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { idTaken, Refusal } from '../../http/refusal';
import { groupMembers, groupRemovals, groups } from '../../tables/groups';
import { findList } from '../lists/keepers';
import { eraseList, insertList, markWholeList, updateList } from '../lists/storage';
import { markGroup, ownedGroup, requireGroup } from './access';

/** 80 bits, far too many to guess. */
const INVITE_CODE_BYTES = 10;

function newInviteCode(): string {
  return randomBytes(INVITE_CODE_BYTES).toString('hex');
}

export function groupIdsOf(ctx: Context, userId: string): string[] {
  const rows = ctx.db.select().from(groupMembers).where(eq(groupMembers.userId, userId)).all();

  return rows.map(({ groupId }) => groupId);
}

export function enrol(
  ctx: Context,
  groupId: string,
  userId: string,
  role: GroupMember['role'],
): void {
  if (groupIdsOf(ctx, userId).length >= GROUPS_PER_MEMBER) {
    throw new Refusal(409, 'too_many_groups', `You can be in at most ${GROUPS_PER_MEMBER} groups`);
  }

  const joinedAt = ctx.now().toISOString();
  ctx.db.insert(groupMembers).values({ groupId, userId, role, joinedAt }).run();

  markGroup(ctx, groupId);
  markWholeList(ctx, [userId], groupId);
}

export function createGroup(ctx: Context, ownerId: string, { id, name }: NewGroup): Group {
  const existing = ownedGroup.beforeCreate(ctx, ownerId, id);
  if (existing) return existing;
  if (findList(ctx, id)) throw idTaken();

  const inviteCode = newInviteCode();
  const createdAt = ctx.now().toISOString();

  ctx.db.insert(groups).values({ id, ownerId, name, inviteCode, createdAt }).run();
  insertList(ctx, { id, ownerId, groupId: id, name, note: null, position: 0 });
  enrol(ctx, id, ownerId, 'owner');

  return requireGroup(ctx, ownerId, id);
}

export function renameGroup(ctx: Context, userId: string, id: string, name: string): Group {
  const group = ownedGroup.beforeEdit(ctx, userId, id);

  ctx.db.update(groups).set({ name }).where(eq(groups.id, id)).run();
  updateList(ctx, id, { name });
  markGroup(ctx, id);

  return { ...group, name };
}

export function renewInvite(ctx: Context, userId: string, id: string): Group {
  const group = ownedGroup.beforeEdit(ctx, userId, id);
  const inviteCode = newInviteCode();

  ctx.db.update(groups).set({ inviteCode }).where(eq(groups.id, id)).run();
  // Those who were removed know only the old code. Giving them the new one asks them back.
  ctx.db.delete(groupRemovals).where(eq(groupRemovals.groupId, id)).run();
  markGroup(ctx, id);

  return { ...group, inviteCode };
}

export function removeGroup(ctx: Context, userId: string, id: string): void {
  if (!ownedGroup.beforeRemove(ctx, userId, id)) return;

  // While it still has members to tell.
  markGroup(ctx, id);
  eraseList(ctx, id);

  ctx.db.delete(groupRemovals).where(eq(groupRemovals.groupId, id)).run();
  ctx.db.delete(groupMembers).where(eq(groupMembers.groupId, id)).run();
  ctx.db.delete(groups).where(eq(groups.id, id)).run();
}
