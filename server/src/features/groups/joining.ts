import { type Group, type Invite, MEMBERS_PER_GROUP } from '@cengia/core/groups';
import { oncePer } from '@cengia/core/memo';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found, Refusal } from '../../http/refusal';
import { groupRemovals, groups, memberIdsOf } from '../../tables/groups';
import { users } from '../../tables/members';
import { notify } from '../inbox/notify';
import { requireGroup } from './records';
import { enrol } from './roster';

const groupByCode = oncePer((db: Db) =>
  db
    .select({ groupId: groups.id, name: groups.name, ownerName: users.displayName })
    .from(groups)
    .innerJoin(users, eq(users.id, groups.ownerId))
    .where(eq(groups.inviteCode, sql.placeholder('inviteCode')))
    .prepare(),
);

function wasRemoved(ctx: Context, groupId: string, userId: string): boolean {
  const isRemoval = and(eq(groupRemovals.groupId, groupId), eq(groupRemovals.userId, userId));

  return ctx.db.select().from(groupRemovals).where(isRemoval).get() !== undefined;
}

/** Where an invite leads, or a 404. A guest's id is null. */
export function readInvite(ctx: Context, viewerId: string | null, inviteCode: string): Invite {
  const group = found(groupByCode(ctx.db).get({ inviteCode }));
  const memberIds = memberIdsOf(ctx, group.groupId);

  function standing(): Invite['standing'] {
    if (viewerId && memberIds.includes(viewerId)) return 'member';
    if (viewerId && wasRemoved(ctx, group.groupId, viewerId)) return 'removed';

    return memberIds.length >= MEMBERS_PER_GROUP ? 'full' : 'open';
  }

  return { ...group, memberCount: memberIds.length, standing: standing() };
}

/** Counts and enrols in the caller's one transaction, so two joiners cannot share the last place. */
export function joinGroup(ctx: Context, userId: string, inviteCode: string): Group {
  const { groupId, standing } = readInvite(ctx, userId, inviteCode);

  if (standing === 'member') return requireGroup(ctx, userId, groupId);
  if (standing === 'full') throw new Refusal(409, 'group_full', 'Group full');
  if (standing === 'removed') {
    throw new Refusal(403, 'removed_from_group', 'You were removed from this group');
  }

  enrol(ctx, groupId, userId, 'member');

  const group = requireGroup(ctx, userId, groupId);
  notify(ctx, group.ownerId, { kind: 'group_joined', groupId, groupName: group.name }, userId);

  return group;
}
