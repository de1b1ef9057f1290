import {
  type List,
  type ListItem,
  type ListItemKey,
  type NewListItem,
  nextPosition,
  repositioned,
  ROUTES_PER_LIST,
} from '@cengia/core/lists';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { alreadyDeleted, Refusal } from '../../http/refusal';
import { listItems } from '../../tables/lists';
import { requireRoute } from '../routes/queries';
import { findList, keepersOf, keptList, markItems } from './keepers';

const inList = eq(listItems.listId, sql.placeholder('listId'));
const hasKey = and(inList, eq(listItems.routeId, sql.placeholder('routeId')));

const itemsInList = prepared((db) => db.select().from(listItems).where(inList));
const itemByKey = prepared((db) => db.select().from(listItems).where(hasKey));

export function itemsOf(ctx: Context, listId: string): ListItem[] {
  return itemsInList(ctx.db).all({ listId });
}

export function addItem(ctx: Context, list: List, input: NewListItem): ListItem {
  const siblings = itemsOf(ctx, list.id);
  const existing = siblings.find(({ routeId }) => routeId === input.routeId);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);
  if (siblings.length >= ROUTES_PER_LIST) {
    throw new Refusal(409, 'list_full', `A list holds at most ${ROUTES_PER_LIST} routes`);
  }

  const item = { ...input, listId: list.id, position: input.position ?? nextPosition(siblings) };
  ctx.db.insert(listItems).values(item).run();
  markItems(ctx, keepersOf(ctx, list), [item]);

  return item;
}

export function editItem(ctx: Context, list: List, routeId: string, note: string | null): ListItem {
  const item = itemByKey(ctx.db).get({ listId: list.id, routeId });
  if (!item) throw alreadyDeleted();

  ctx.db.update(listItems).set({ note }).where(hasKey).run(item);
  markItems(ctx, keepersOf(ctx, list), [item]);

  return { ...item, note };
}

export function reorderItems(ctx: Context, list: List, routeIds: string[]): void {
  const moved = repositioned(itemsOf(ctx, list.id), ({ routeId }) => routeId, routeIds);

  for (const item of moved) {
    ctx.db.update(listItems).set({ position: item.position }).where(hasKey).run(item);
  }
  markItems(ctx, keepersOf(ctx, list), moved);
}

export function removeItem(ctx: Context, userId: string, key: ListItemKey): void {
  // It went with its list, which is all that was asked for.
  if (!findList(ctx, key.listId)) return;

  const list = keptList.beforeEdit(ctx, userId, key.listId);
  const { changes } = ctx.db.delete(listItems).where(hasKey).run(key);

  if (changes > 0) markItems(ctx, keepersOf(ctx, list), [key]);
}
