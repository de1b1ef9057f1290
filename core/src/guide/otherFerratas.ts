import type { Route } from '../routes';

/** The other ferratas that a route's day takes, or those that they were merged into. */
export function otherFerratasOf(route: Route, find: (id: string) => Route | undefined): Route[] {
  const ids = new Set(route.dayTakes.map((id) => find(id)?.mergedInto ?? id));

  return [...ids].filter((id) => id !== route.id).flatMap((id) => find(id) ?? []);
}
