import {
  type List,
  type ListItem,
  type ListItemKey,
  type NewListItem,
  nextPosition,
  repositioned,
  ROUTES_PER_LIST,
} from '@cengia/core/lists';

import type { Context } from '../../context';
import { alreadyDeleted, Refusal } from '../../http/refusal';
import { requireOwn } from '../../records/ownership';
import { requireRoute } from '../routes/queries';
import { itemRecords, itemsOf, listRecords } from './records';

export function addItem(ctx: Context, list: List, input: NewListItem): ListItem {
  const siblings = itemsOf(ctx, list.id);
  const existing = siblings.find(({ routeId }) => routeId === input.routeId);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);
  if (siblings.length >= ROUTES_PER_LIST) {
    throw new Refusal(409, 'list_full', `A list holds at most ${ROUTES_PER_LIST} routes`);
  }

  const position = input.position ?? nextPosition(siblings);

  return itemRecords.insert(ctx, { ...input, listId: list.id, position });
}

export function editItem(ctx: Context, list: List, routeId: string, note: string | null): ListItem {
  const item = itemRecords.find(ctx, { listId: list.id, routeId });
  if (!item) throw alreadyDeleted();

  return itemRecords.update(ctx, item, { note });
}

export function reorderItems(ctx: Context, list: List, routeIds: string[]): void {
  const moved = repositioned(itemsOf(ctx, list.id), ({ routeId }) => routeId, routeIds);

  for (const item of moved) itemRecords.update(ctx, item, { position: item.position });
}

export function removeItem(ctx: Context, userId: string, key: ListItemKey): void {
  // It went with its list, which is all that was asked for.
  if (!listRecords.find(ctx, { id: key.listId })) return;

  requireOwn(ctx, listRecords, userId, key.listId);
  itemRecords.remove(ctx, key);
}
