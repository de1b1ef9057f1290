import { type List, listItemId } from '@cengia/core/lists';

import type { Draft } from '@/src/lib/sync/draft';
import { targetOf } from '@/src/lib/sync/kinds';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';
import { unsentWrites } from '@/src/lib/sync/queue';

/** Whether a write is to the list or to something on it. */
export function changesList(write: PendingWrite, listId: string): boolean {
  return targetOf(write).includes(listId);
}

function isGone(onServer: string | null, onPhone: string | null | undefined): boolean {
  return onServer !== null && onServer !== onPhone;
}

async function showsMoreThanPhone(draft: Draft, onServer: List): Promise<boolean> {
  const list = await draft.get('list', onServer.id);
  if (isGone(onServer.name, list?.name) || isGone(onServer.note, list?.note)) return true;

  const items = await draft.where('listItem', 'listId', onServer.id);
  const notes = new Map(items.map((item) => [listItemId(item), item.note]));

  return (await draft.confirmed('listItem'))
    .filter(({ listId }) => listId === onServer.id)
    .some((item) => !notes.has(listItemId(item)) || isGone(item.note, notes.get(listItemId(item))));
}

/** The shared lists, as the server has them, whose link shows what an unsent write has taken away. */
export async function listsWithStaleLinks(draft: Draft): Promise<List[]> {
  const shared = (await draft.confirmed('list')).filter((list) => list.shared);
  const unsent = shared.length > 0 ? await unsentWrites(draft) : [];
  const stale: List[] = [];

  for (const list of shared) {
    const isBehind = unsent.some((write) => changesList(write, list.id));
    if (isBehind && (await showsMoreThanPhone(draft, list))) stale.push(list);
  }

  return stale;
}
