import { localDay, shiftDay } from '@cengia/core/days';
import { type ListWithItems, sortListItems } from '@cengia/core/lists';
import type { Massif } from '@cengia/core/massifs';
import type { Route } from '@cengia/core/routes';

import type { Draft } from '@/src/lib/sync/draft';

import type { Pack } from './tables';

/** Each takes room for its maps, and a club can plan a whole season at once. */
const OUTINGS_SAVED = 10;

/** What a pack holds now, or null where its source has gone. */
export type Contents = Partial<Omit<Pack, 'id'>> | null;

export function routePack({ id, name }: Pick<Route, 'id' | 'name'>): Pack {
  return { id: `route-${id}`, source: 'route', name, routeIds: [id] };
}

export function massifPack({ id, name, routes }: Massif): Pack {
  return { id: `massif-${id}`, source: 'massif', name, routeIds: routes.map((route) => route.id) };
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

/**
 * Nobody asks for these packs: they are the next outings that the member may go on. Each stays for
 * the day after too, since a descent can run past midnight.
 */
export async function outingPacks(draft: Draft, byId: ReadonlyMap<string, Route>): Promise<Pack[]> {
  const coming = await draft.since('outing', 'date', shiftDay(localDay(new Date()), -1));
  const packs: Pack[] = [];

  for (const { id, routeIds, cancelled } of coming.sort((a, b) => a.date.localeCompare(b.date))) {
    const own = await draft.get('outingAnswer', id);
    if (cancelled || !own || own.answer === 'cant') continue;

    const name = routeIds.flatMap((routeId) => byId.get(routeId)?.name ?? []).join(' + ');
    if (packs.push({ id, source: 'outing', name, routeIds }) === OUTINGS_SAVED) break;
  }

  return packs;
}

type Source = (draft: Draft, id: string) => Promise<Contents>;

/** How each kind of pack that a member saves follows their records. */
export const SOURCES: Record<Exclude<Pack['source'], 'outing'>, Source> = {
  route: () => Promise.resolve({}),
  massif: () => Promise.resolve({}),
  favourites: async (draft) => ({
    routeIds: (await draft.all('favourite')).map(({ routeId }) => routeId),
  }),
  list: readList,
  // It follows its link, unless it turns out to be the member's own.
  sharedList: async (draft, id) => (await readList(draft, id)) ?? {},
};
