import type { List } from '@cengia/core/lists';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { listItems, lists } from '../../tables/lists';
import { itemsOf } from './items';
import { findList, keepersOf, markItems, markList } from './keepers';

/** For members who gain or lose a list: their phones fetch, or drop, it and all that is on it. */
export function markWholeList(ctx: Context, userIds: string[], id: string): void {
  markList(ctx, userIds, id);
  markItems(ctx, userIds, itemsOf(ctx, id));
}

export function insertList(ctx: Context, fields: Omit<List, 'shared' | 'createdAt'>): List {
  const list = { ...fields, shared: false, createdAt: ctx.now().toISOString() };

  ctx.db.insert(lists).values(list).run();
  markList(ctx, keepersOf(ctx, list), list.id);

  return list;
}

export function updateList(ctx: Context, id: string, changes: Partial<List>): List {
  const list = { ...found(findList(ctx, id)), ...changes };

  ctx.db.update(lists).set(list).where(eq(lists.id, id)).run();
  markList(ctx, keepersOf(ctx, list), id);

  return list;
}

export function eraseList(ctx: Context, id: string): void {
  markWholeList(ctx, keepersOf(ctx, found(findList(ctx, id))), id);

  ctx.db.delete(listItems).where(eq(listItems.listId, id)).run();
  ctx.db.delete(lists).where(eq(lists.id, id)).run();
}
