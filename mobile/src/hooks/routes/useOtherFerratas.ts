import type { Route } from '@cengia/core/routes';

import { useCatalogue } from './useCatalogue';

/** The other ferratas that a route's day takes, or those that they were merged into. */
export function useOtherFerratas(route: Route): Route[] {
  const { byId } = useCatalogue();
  const ids = new Set(route.dayTakes.map((id) => byId.get(id)?.mergedInto ?? id));

  return [...ids].filter((id) => id !== route.id).flatMap((id) => byId.get(id) ?? []);
}
