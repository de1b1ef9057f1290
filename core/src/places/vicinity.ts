import { isWithin, LEAST_METRES_A_DEGREE, type Spot } from '../distance';
import type { PlaceKind } from './place';

export const RADII_KM = [5, 10, 15, 25, 50, 100, 200] as const;

/** A walk from a hut, a short drive from a village, and a longer one from a city. */
const USUAL_KM: Record<PlaceKind, number> = {
  summit: 5,
  hut: 5,
  saddle: 5,
  lake: 10,
  valley: 10,
  hamlet: 10,
  locality: 10,
  village: 15,
  area: 15,
  town: 15,
  city: 25,
};

/** A radius grows until there is this much to choose from. */
const ENOUGH_ROUTES = 3;

/** Nobody drives further than this for a choice, if one route lies nearer. */
const FARTHEST_FOR_CHOICE_KM = 50;

/** All that lies within a distance by air of a place, or of any village of a valley. */
export interface Vicinity {
  /** Null for where the phone is. */
  name: string | null;
  spots: Spot[];
  radiusKm: number;
}

type Circles = Omit<Vicinity, 'name'>;

function withinReachOf({ spots, radiusKm }: Circles): (route: Spot) => boolean {
  const [lats, lngs] = [spots.map(({ lat }) => lat), spots.map(({ lng }) => lng)];

  // Most routes lie outside a box around the spots, which is far quicker to tell than a distance.
  const latReach = (radiusKm * 1000) / LEAST_METRES_A_DEGREE;
  const [south, north] = [Math.min(...lats) - latReach, Math.max(...lats) + latReach];
  const lngReach = latReach / Math.cos((Math.max(north, -south) * Math.PI) / 180);
  const [west, east] = [Math.min(...lngs) - lngReach, Math.max(...lngs) + lngReach];

  return (route) =>
    route.lng >= west &&
    route.lng <= east &&
    route.lat >= south &&
    route.lat <= north &&
    spots.some((spot) => isWithin(radiusKm * 1000, spot, route));
}

export function routesIn<Item extends Spot>(circles: Circles, routes: readonly Item[]): Item[] {
  return routes.filter(withinReachOf(circles));
}

function holdsAtLeast(count: number, circles: Circles, routes: readonly Spot[]): boolean {
  const isWithinReach = withinReachOf(circles);
  let found = 0;

  return routes.some((route) => isWithinReach(route) && ++found === count);
}

/** The usual radius for that kind of place, or a wider one where routes are scarce. */
export function fittingRadiusKm(spots: Spot[], kind: PlaceKind, routes: readonly Spot[]): number {
  const fitting = RADII_KM.find((radiusKm) => {
    const enough = radiusKm < FARTHEST_FOR_CHOICE_KM ? ENOUGH_ROUTES : 1;

    return radiusKm >= USUAL_KM[kind] && holdsAtLeast(enough, { spots, radiusKm }, routes);
  });

  return fitting ?? Math.max(...RADII_KM);
}

/** The next radius that holds any of these routes, and how many. */
export function widerRadius(
  { spots, radiusKm }: Vicinity,
  routes: readonly Spot[],
): { radiusKm: number; count: number } | undefined {
  return RADII_KM.filter((wider) => wider > radiusKm)
    .map((wider) => ({
      radiusKm: wider,
      count: routesIn({ spots, radiusKm: wider }, routes).length,
    }))
    .find(({ count }) => count > 0);
}
