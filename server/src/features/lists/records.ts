import type { List, ListItem } from '@cengia/core/lists';
import { oncePer } from '@cengia/core/memo';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found } from '../../http/refusal';
import { SyncedRecords } from '../../records/syncedRecords';
import { memberIdsOf } from '../../tables/groups';
import { listItems, lists, personalListsOf } from '../../tables/lists';

const itemsInList = oncePer((db: Db) =>
  db
    .select()
    .from(listItems)
    .where(eq(listItems.listId, sql.placeholder('listId')))
    .prepare(),
);

export function itemsOf(ctx: Context, listId: string): ListItem[] {
  return itemsInList(ctx.db).all({ listId });
}

/** A list's keepers edit it and hold it on their phones: its owner, or everyone in its group. */
function keepersOf(ctx: Context, list: List): string[] {
  return list.groupId ? memberIdsOf(ctx, list.groupId) : [list.ownerId];
}

function requireList(ctx: Context, id: string): List {
  return found(listRecords.find(ctx, { id }));
}

export const itemRecords = new SyncedRecords({
  type: 'listItem',
  table: listItems,
  key: ['listId', 'routeId'],
  holders: (ctx, item) => keepersOf(ctx, requireList(ctx, item.listId)),
});

export const listRecords = new SyncedRecords({
  type: 'list',
  table: lists,
  key: ['id'],
  holders: keepersOf,
  erasedWith: personalListsOf,
  // A restore does not share it again, since its earlier notes may not be for others.
  guards: { shared: (shared) => !shared },
  beforeRemove: (ctx, { id }) => itemRecords.removeWhere(ctx, eq(listItems.listId, id)),
});

/** For a member who gains or loses a list: their phones fetch, or drop, it and all that is on it. */
export function touchWholeList(ctx: Context, id: string, userId: string): void {
  listRecords.touch(ctx, requireList(ctx, id), [userId]);

  for (const item of itemsOf(ctx, id)) itemRecords.touch(ctx, item, [userId]);
}
