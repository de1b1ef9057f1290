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
import { alreadyDeleted, notFound, Refusal } from '../../http/refusal';
import { requireOwn } from '../../records/ownership';
import { requireRouteId } from '../routes/queries';
import { itemRecords, itemsOf, listRecords, noteRecords, withMemberNotes } from './records';

export function addItem(ctx: Context, list: List, input: NewListItem): ListItem {
  const existing = itemRecords.keep(ctx, { listId: list.id, routeId: input.routeId });
  if (existing) return withMemberNotes(ctx, existing);

  requireRouteId(ctx, input.routeId);

  const siblings = itemsOf(ctx, list.id);
  if (siblings.length >= ROUTES_PER_LIST) {
    throw new Refusal(409, 'list_full', `A list holds at most ${ROUTES_PER_LIST} routes`);
  }

  const position = input.position ?? nextPosition(siblings);

  return itemRecords.insert(ctx, { ...input, listId: list.id, position });
}

export function editItem(ctx: Context, list: List, routeId: string, note: string | null): ListItem {
  const item = itemRecords.find(ctx, { listId: list.id, routeId });
  if (!item) throw alreadyDeleted();

  return withMemberNotes(ctx, itemRecords.update(ctx, item, { note }));
}

export function setOwnNote(
  ctx: Context,
  key: ListItemKey & { userId: string },
  note: string | null,
): void {
  if (noteRecords.find(ctx, key)) return void noteRecords.update(ctx, key, { note });

  if (!requireOwn(ctx, listRecords, key.userId, key.listId).groupId) throw notFound();
  // A note that a restore lost must not come back on a route that was taken off since.
  itemRecords.yieldToRemoval(ctx, key);

  if (itemRecords.find(ctx, key)) noteRecords.insert(ctx, { ...key, note });
  else if (note !== null) throw alreadyDeleted();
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
