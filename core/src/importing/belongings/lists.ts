import { markOf } from '../../imports';
import {
  type List,
  LISTS_PER_MEMBER,
  type NewList,
  type NewListItem,
  newListItemSchema,
  newListSchema,
  nextPosition,
  sortListItems,
  sortLists,
} from '../../lists';
import type { Exported } from './exported';
import { newAmong, type Sieve } from './sieve';

export interface FreshList extends NewList {
  position: number;
  items: (NewListItem & { position: number })[];
}

/** In their order, after the lists that the member has. A group's list stays behind with its group. */
export function freshLists(exported: Exported, held: readonly List[], sieve: Sieve): FreshList[] {
  const isOwn = ({ groupId }: Pick<List, 'groupId'>): boolean => groupId === null;
  const own = held.filter(isOwn);
  const isNew = newAmong(own.map(({ id }) => markOf(id)));
  let room = LISTS_PER_MEMBER - own.length;

  function itemsOf(listId: string): FreshList['items'] {
    const items = sortListItems(exported.listItem.filter((item) => item.listId === listId));
    const isUnlisted = newAmong([]);

    return sieve
      .sift('listItem', items, (item) => {
        const routeId = sieve.routeIdOf(item);
        if (!routeId) return 'no_route';
        if (!isUnlisted(routeId)) return 'held';

        return newListItemSchema.safeParse({ ...item, routeId }).data ?? 'invalid';
      })
      .map((item, position) => ({ ...item, position }));
  }

  return sieve
    .sift('list', sortLists(exported.list.filter(isOwn)), (list) => {
      if (!isNew(markOf(list.id))) return 'held';

      const { data } = newListSchema.safeParse(list);
      if (!data) return 'invalid';

      return room-- > 0 ? { ...data, items: itemsOf(list.id) } : 'no_room';
    })
    .map((list, at) => ({ ...list, position: nextPosition(own) + at }));
}
