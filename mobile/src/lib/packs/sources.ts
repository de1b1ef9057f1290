import { type ListWithItems, sortListItems } from '@cengia/core/lists';
import type { Route } from '@cengia/core/routes';

import type { Draft } from '@/src/lib/sync/draft';

import type { Pack } from './tables';

/** What a pack holds now, or null where its source has gone. */
export type Contents = Partial<Omit<Pack, 'id'>> | null;

export function routePack({ id, name }: Pick<Route, 'id' | 'name'>): Pack {
  return { id: `route-${id}`, source: 'route', name, routeIds: [id] };
}

export function contentsOf({ name, items }: Pick<ListWithItems, 'name' | 'items'>): Contents {
  return { name, routeIds: items.map(({ routeId }) => routeId) };
}

async function readList(draft: Draft, id: string): Promise<Contents> {
  const list = await draft.get('list', id);
  if (!list) return null;

  const items = sortListItems(await draft.where('listItem', 'listId', id));

  return { ...contentsOf({ ...list, items }), source: 'list' };
}

/** How each kind of pack follows its owner's records. */
export const SOURCES: Record<Pack['source'], (draft: Draft, id: string) => Promise<Contents>> = {
  route: () => Promise.resolve({}),
  favourites: async (draft) => ({
    routeIds: (await draft.all('favourite')).map(({ routeId }) => routeId),
  }),
  list: readList,
  // It follows its link, unless it turns out to be the member's own.
  sharedList: async (draft, id) => (await readList(draft, id)) ?? {},
};
