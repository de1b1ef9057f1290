import { type List, listItemId, type ListItemKey } from '@cengia/core/lists';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { prepared } from '../../db/prepared';
import { groupMembers } from '../../tables/groups';
import { lists } from '../../tables/lists';
import { memberIdsOf } from '../groups/roster';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';

const member = sql.placeholder('userId');

/** Whether the member given as `userId` is one of the list's keepers. */
export const isKept = sql`iif(${lists.groupId} is null, ${lists.ownerId} = ${member}, exists (
  select 1 from ${groupMembers} where group_id = ${lists.groupId} and user_id = ${member}
))`;

const ifKept = prepared((db) =>
  db
    .select({ id: lists.id })
    .from(lists)
    .where(and(eq(lists.id, sql.placeholder('id')), isKept)),
);

export const findList = finderBy(lists, lists.id);

/** A list's keepers edit it and hold it on their phones: its owner, or everyone in its group. */
export function keepersOf(ctx: Context, list: List): string[] {
  return list.groupId ? memberIdsOf(ctx, list.groupId) : [list.ownerId];
}

export function isKeeper({ id }: List, userId: string, ctx: Context): boolean {
  return ifKept(ctx.db).get({ id, userId }) !== undefined;
}

export const keptList = new Ownership<List>('list', findList, isKeeper);

export function markList(ctx: Context, userIds: string[], id: string): void {
  for (const userId of userIds) markChanged(ctx, userId, 'list', id);
}

export function markItems(ctx: Context, userIds: string[], items: ListItemKey[]): void {
  for (const userId of userIds) {
    for (const item of items) markChanged(ctx, userId, 'listItem', listItemId(item));
  }
}
