import { type List, listItemId, type ListItemKey } from '@cengia/core/lists';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { isMember, memberIdsOf } from '../groups/roster';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';
import { lists } from './tables';

export const findList = finderBy(lists, lists.id);

/** A list's keepers edit it and hold it on their phones: its owner, or everyone in its group. */
export function keepersOf(ctx: Context, list: List): string[] {
  return list.groupId ? memberIdsOf(ctx, list.groupId) : [list.ownerId];
}

export const keptList = new Ownership<List>('list', findList, (list, userId, ctx) =>
  list.groupId ? isMember(ctx, list.groupId, userId) : list.ownerId === userId,
);

export function markList(ctx: Context, userIds: string[], id: string): void {
  for (const userId of userIds) markChanged(ctx, userId, 'list', id);
}

export function markItems(ctx: Context, userIds: string[], items: ListItemKey[]): void {
  for (const userId of userIds) {
    for (const item of items) markChanged(ctx, userId, 'listItem', listItemId(item));
  }
}
