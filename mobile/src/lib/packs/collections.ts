import type { Page } from '@cengia/core/api';
import { conditionApi } from '@cengia/core/conditions';
import { tipApi } from '@cengia/core/tips';

import type { CallApi } from '@/src/lib/api/client';

const MOST_PAGES = 5;

/** What members post about a route, as far as a pack keeps it. */
export const COLLECTIONS = { conditions: conditionApi.ofRoute, tips: tipApi.ofRoute };

export type Collection = keyof typeof COLLECTIONS;

/** The newest pages as one reply. */
export async function fetchCollection(
  call: CallApi,
  collection: Collection,
  routeId: string,
): Promise<Page<unknown>> {
  const fetchPage = (cursor?: string): Promise<Page<unknown>> =>
    call(COLLECTIONS[collection], { params: { id: routeId }, query: { cursor } });

  const first = await fetchPage();
  const pages = [first];

  for (let { next } = first; next !== null && pages.length < MOST_PAGES;) {
    const page = await fetchPage(next);
    pages.push(page);
    next = page.next;
  }

  return { ...first, items: pages.flatMap(({ items }) => items), next: null };
}
