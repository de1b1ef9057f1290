import {
  type List,
  type ListChanges,
  LISTS_PER_MEMBER,
  type ListWithItems,
  type NewList,
  nextPosition,
  repositioned,
  sortListItems,
} from '@cengia/core/lists';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { found, Refusal } from '../../http/refusal';
import { lists } from '../../tables/lists';
import { authorColumns, users } from '../../tables/members';
import { itemsOf } from './items';
import { isKeeper, keptList } from './keepers';
import { eraseList, insertList, updateList } from './storage';

const listWithOwner = prepared((db) =>
  db
    .select({ list: lists, owner: authorColumns })
    .from(lists)
    .innerJoin(users, eq(users.id, lists.ownerId))
    .where(eq(lists.id, sql.placeholder('id'))),
);

function personalLists(ctx: Context, userId: string): List[] {
  return ctx.db
    .select()
    .from(lists)
    .where(and(eq(lists.ownerId, userId), isNull(lists.groupId)))
    .all();
}

function belongsToGroup(): Refusal {
  return new Refusal(403, 'group_list', "A group's list cannot be renamed, shared or deleted");
}

/** A list as its link shows it. A guest's id is null. */
export function readList(ctx: Context, viewerId: string | null, id: string): ListWithItems {
  const { list, owner } = found(listWithOwner(ctx.db).get({ id }));

  const readable = list.shared || (viewerId !== null && isKeeper(list, viewerId, ctx));
  if (!readable) throw new Refusal(403, 'list_private', 'This list is private');

  return { ...list, owner, items: sortListItems(itemsOf(ctx, id)) };
}

export function createList(ctx: Context, ownerId: string, input: NewList): List {
  const existing = keptList.beforeCreate(ctx, ownerId, input.id);
  if (existing) return existing;

  const siblings = personalLists(ctx, ownerId);
  if (siblings.length >= LISTS_PER_MEMBER) {
    throw new Refusal(409, 'too_many_lists', `You can keep at most ${LISTS_PER_MEMBER} lists`);
  }

  const position = input.position ?? nextPosition(siblings);

  return insertList(ctx, { ...input, ownerId, groupId: null, position });
}

export function editList(ctx: Context, list: List, changes: ListChanges): List {
  if (list.groupId && (changes.name !== undefined || changes.shared)) throw belongsToGroup();

  return updateList(ctx, list.id, changes);
}

export function reorderLists(ctx: Context, userId: string, ids: string[]): void {
  const moved = repositioned(personalLists(ctx, userId), ({ id }) => id, ids);

  for (const { id, position } of moved) updateList(ctx, id, { position });
}

export function removeList(ctx: Context, userId: string, id: string): void {
  const list = keptList.beforeRemove(ctx, userId, id);

  if (list?.groupId) throw belongsToGroup();
  if (list) eraseList(ctx, id);
}

export function forgetLists(ctx: Context, userId: string): void {
  for (const { id } of personalLists(ctx, userId)) eraseList(ctx, id);
}
