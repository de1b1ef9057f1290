import { metresToNearest, type Spot } from '../distance';
import type { Route } from '../routes';
import { plainText } from './fold';

export const ROUTE_ORDERS = ['name', 'distance', 'day', 'grade', 'gain'] as const;
export type RouteOrder = (typeof ROUTE_ORDERS)[number];

const NOT_RECORDED = Number.MAX_SAFE_INTEGER;

/** The lowest rank comes first. */
const ranks: Record<RouteOrder, (route: Route, from: readonly Spot[]) => number> = {
  name: () => 0,
  distance: (route, from) => (from.length > 0 ? metresToNearest(route, from) : 0),
  day: ({ dayMin }) => dayMin ?? NOT_RECORDED,
  grade: ({ difficulty }) => difficulty,
  gain: ({ gainM }) => (gainM === null ? NOT_RECORDED : -gainM),
};

/** From A, the nearest, the shortest day, the easiest or the greatest gain. The name settles a tie. */
export function sortRoutes(
  routes: readonly Route[],
  order: RouteOrder,
  from: readonly Spot[] = [],
): Route[] {
  return routes
    .map((route) => ({ route, rank: ranks[order](route, from), name: plainText(route.name) }))
    .sort((a, b) => a.rank - b.rank || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ route }) => route);
}
