import { sortListItems } from '@cengia/core/lists';

import type { Account } from '@/src/lib/auth/account';
import type { Draft } from '@/src/lib/sync/draft';

import type { Packs } from './packs';
import type { Pack } from './tables';

const LIST_TOPICS = ['list', 'listItem', 'favourite'];

/** The pack as its list is now. That of a route, or of a list that is not here, stays as it is. */
async function current(draft: Draft, pack: Pack): Promise<Pack> {
  if (pack.id === 'favourites') {
    return { ...pack, routeIds: (await draft.all('favourite')).map(({ routeId }) => routeId) };
  }

  const list = await draft.get('list', pack.id);
  if (!list) return pack;

  const items = await draft.where('listItem', 'listId', list.id);

  return { ...pack, name: list.name, routeIds: sortListItems(items).map(({ routeId }) => routeId) };
}

/** A route that joins a saved list is saved too, whoever added it and from whichever screen. */
export async function followLists(packs: Packs, account: Account, topics: string[]): Promise<void> {
  if (!topics.some((topic) => LIST_TOPICS.includes(topic))) return;

  for (const { ownerId, ...saved } of packs.store.summary.getState().packs) {
    if (ownerId !== account.id) continue;

    const pack = await account.store.read((draft) => current(draft, saved));
    if (JSON.stringify(pack) !== JSON.stringify(saved)) await packs.save({ ...pack, ownerId });
  }
}
