import type { Route } from '../routes';
import { metresBetween, type Spot } from '../routes/distance';
import { plainText } from './fold';

export const ROUTE_ORDERS = ['name', 'distance', 'grade', 'gain'] as const;
export type RouteOrder = (typeof ROUTE_ORDERS)[number];

const NOT_RECORDED = Number.MAX_SAFE_INTEGER;

/** The lowest rank comes first. */
const ranks: Record<RouteOrder, (route: Route, from: Spot | null) => number> = {
  name: () => 0,
  distance: (route, from) => (from ? metresBetween(from, route) : 0),
  grade: ({ difficulty }) => difficulty,
  gain: ({ gainM }) => (gainM === null ? NOT_RECORDED : -gainM),
};

/** From A, the nearest, the easiest or the greatest gain. The name settles a tie. */
export function sortRoutes(
  routes: readonly Route[],
  order: RouteOrder,
  from: Spot | null = null,
): Route[] {
  return routes
    .map((route) => ({ route, rank: ranks[order](route, from), name: plainText(route.name) }))
    .sort((a, b) => a.rank - b.rank || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ route }) => route);
}
