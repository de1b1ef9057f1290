import { metresBetween } from '../distance';
import { parkingOf, type Route, SAME_PARKING_M } from '../routes';

const WITHIN_A_WALK_M = 3000;

/** Beyond this, two huts of one name are two huts. */
const FARTHEST_M = 8000;

const MOST_SHOWN = 4;

interface Neighbour {
  route: Route;
  /** As the crow flies. */
  metres: number;
  shares: 'parking' | 'hut' | null;
}

function sharedBy(route: Route, other: Route): Neighbour['shares'] {
  const [ours, theirs] = [route, other].map(parkingOf);
  if (ours && theirs && metresBetween(ours, theirs) <= SAME_PARKING_M) return 'parking';

  return route.hut && route.hut === other.hut ? 'hut' : null;
}

/** The nearest routes from the same car park or hut, or within a walk, but for the day's own. */
export function closeBy(route: Route, routes: Iterable<Route>): Neighbour[] {
  return [...routes]
    .filter(({ id, retired }) => !retired && id !== route.id && !route.dayTakes.includes(id))
    .map((other) => ({ route: other, metres: metresBetween(route, other) }))
    .filter(({ metres }) => metres <= FARTHEST_M)
    .map((near) => ({ ...near, shares: sharedBy(route, near.route) }))
    .filter(({ metres, shares }) => shares !== null || metres <= WITHIN_A_WALK_M)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MOST_SHOWN);
}
