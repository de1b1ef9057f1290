import { append } from '@cengia/core/collections';
import { latestFirst } from '@cengia/core/days';
import { type List, type ListItem, sortListItems, sortLists } from '@cengia/core/lists';

import { useRecords } from '@/src/hooks/sync/useRecords';

const NO_ITEMS: ListItem[] = [];

/** The member's own lists in their order, without those of their groups. */
export function usePersonalLists(): List[] | undefined {
  const lists = useRecords('list');

  return lists && sortLists(lists.filter(({ groupId }) => !groupId));
}

/** Gives the items of any list on the phone, in order. Call it once for a screen. */
export function useItemsOf(): (listId: string) => ListItem[] {
  const items = useRecords('listItem');
  const byList = new Map<string, ListItem[]>();

  for (const item of sortListItems(items ?? [])) append(byList, item.listId, item);

  return (listId) => byList.get(listId) ?? NO_ITEMS;
}

/** The ids of the member's favourite routes, latest first. */
export function useFavourites(): string[] | undefined {
  const favourites = useRecords('favourite');

  return favourites
    ?.slice()
    .sort(latestFirst(({ createdAt, routeId }) => createdAt + routeId))
    .map(({ routeId }) => routeId);
}
