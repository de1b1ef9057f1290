import type { Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import { RouteIndex, type RouteOrder, sortRoutes } from '@cengia/core/search';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

export const TYPING_PAUSE_MS = 150;

export const NOWHERE: readonly Spot[] = [];

let latestIndex: RouteIndex | undefined;

/** All screens share one index. */
export function indexOf(routes: Route[]): RouteIndex {
  if (latestIndex?.routes !== routes) latestIndex = new RouteIndex(routes, latestIndex);

  return latestIndex;
}

/** What was typed when typing last paused. */
export function useSought(query: string): string {
  const { listed } = useCatalogue();
  // Emptying the field needs no pause. It only lets the empty field be drawn before the routes.
  const [sought] = useDebounce(query, query === '' ? 0 : TYPING_PAUSE_MS);

  // Built in the pause after the first letter, so that no launch, letter or result waits for it.
  const typing = query !== '';
  useEffect(() => {
    if (!typing) return;

    const timer = setTimeout(() => indexOf(listed));

    return () => clearTimeout(timer);
  }, [typing, listed]);

  return sought.trim();
}

export function useSortedRoutes(order: RouteOrder, from: readonly Spot[]): Route[] {
  return sortRoutes(useCatalogue().listed, order, from);
}

/** The routes that match once typing pauses, with an exact name first. No text matches them all. */
export function useRouteSearch(
  query: string,
  order: RouteOrder = 'name',
  from: readonly Spot[] = NOWHERE,
): Route[] {
  const { listed } = useCatalogue();
  const sorted = useSortedRoutes(order, from);
  const sought = useSought(query);
  if (sought === '') return sorted;

  const index = indexOf(listed);
  const found = new Set(index.match(sought).routes);

  return index.exactNamesFirst(
    sorted.filter((route) => found.has(route)),
    sought,
  );
}
