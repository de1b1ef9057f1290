import {
  type Fresh,
  type Held,
  type Logbook,
  planOf,
  type ReviewItem,
  withCheckIns,
} from '@cengia/core/importing';
import { copyId, IMPORT_NAME_MAX } from '@cengia/core/imports';

import type { Write } from '@/src/lib/sync/kinds';

/** All of a member's records that an import is set against. */
export interface Holdings extends Logbook {
  held: Held;
}

interface Options {
  name: string;
  holdings: Holdings;
  today: string;
  newId: () => string;
}

/** A list comes back private, whatever it was. */
function writesOfLists(lists: Fresh['list'], importId: string, newId: () => string): Write[] {
  return lists.flatMap(({ items, ...list }): Write[] => {
    const listId = copyId(list.id, newId());

    return [
      { kind: 'createList', payload: { ...list, id: listId, importId } },
      ...items.map((item): Write => ({
        kind: 'addListItem',
        payload: { ...item, listId, importId },
      })),
    ];
  });
}

/** A reviewed import. Its climbs are a few writes, however many they are. */
export function writesOfImport(
  items: ReviewItem[],
  fresh: Fresh,
  { name, holdings, today, newId }: Options,
): Write[] {
  const { batches, datedTicks } = planOf(items, fresh.ownRoute, holdings, { today, newId });
  const { checkIns, held } = holdings;
  const importId = newId();

  function copied<Post extends { id: string }>(post: Post): Post {
    return { ...post, id: copyId(post.id, newId()), importId };
  }

  return [
    {
      kind: 'createImport',
      payload: { id: importId, name: name.slice(0, IMPORT_NAME_MAX), datedTicks },
    },
    ...batches.map((batch, part): Write => ({
      kind: 'importClimbs',
      payload: { ...batch, importId, part },
    })),
    ...writesOfLists(fresh.list, importId, newId),
    ...fresh.favourite.map(({ routeId }): Write => ({
      kind: 'addFavourite',
      payload: { routeId, importId },
    })),
    ...fresh.review.map((review): Write => ({ kind: 'postReview', payload: copied(review) })),
    ...fresh.tip.map((tip): Write => ({ kind: 'createTip', payload: copied(tip) })),
    ...withCheckIns(fresh.photo, { checkIns, photos: held.photo, batches }).map((photo): Write => ({
      kind: 'uploadPhoto',
      payload: { ...photo, importId },
    })),
  ];
}

/** Takes away each photo, list, favourite and post that an import brought, and that is still there. */
export function removalsOf(importId: string, { held }: Holdings): Write[] {
  function its<Row extends { importId?: string | null }>(rows: readonly Row[]): Row[] {
    return rows.filter((row) => row.importId === importId);
  }

  return [
    ...its(held.photo).map(({ id }): Write => ({ kind: 'removePhoto', payload: { id } })),
    ...its(held.list).map(({ id }): Write => ({ kind: 'removeList', payload: { id } })),
    ...its(held.tip).map(({ id }): Write => ({ kind: 'removeTip', payload: { id } })),
    ...its(held.review).map(({ routeId }): Write => ({
      kind: 'removeReview',
      payload: { routeId },
    })),
    ...its(held.favourite).map(({ routeId }): Write => ({
      kind: 'removeFavourite',
      payload: { routeId },
    })),
  ];
}

export function writesOfUndoing(id: string, holdings: Holdings): Write[] {
  return [...removalsOf(id, holdings), { kind: 'undoImport', payload: { id } }];
}
