import type { Group } from '@cengia/core/groups';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { found } from '../../http/refusal';
import { groupMembers, groups } from '../../tables/groups';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';
import { inGroup, isMember, memberIdsOf } from './roster';

const groupById = prepared((db) =>
  db
    .select({ ...getTableColumns(groups), memberCount: db.$count(groupMembers, inGroup) })
    .from(groups)
    .where(eq(groups.id, sql.placeholder('groupId'))),
);

function findGroup(ctx: Context, groupId: string): Group | undefined {
  return groupById(ctx.db).get({ groupId });
}

export const ownedGroup = new Ownership<Group>(
  'group',
  findGroup,
  (group, userId) => group.ownerId === userId,
);

export function loadGroup(ctx: Context, userId: string, id: string): Group | undefined {
  return isMember(ctx, id, userId) ? findGroup(ctx, id) : undefined;
}

/** The group for one of its members. Anyone else is not even told that it exists. */
export function requireGroup(ctx: Context, userId: string, id: string): Group {
  return found(loadGroup(ctx, userId, id));
}

/** Has every member's phones fetch the group again. */
export function markGroup(ctx: Context, id: string): void {
  for (const userId of memberIdsOf(ctx, id)) markChanged(ctx, userId, 'group', id);
}
