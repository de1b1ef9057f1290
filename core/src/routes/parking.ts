import type { Spot } from '../distance';
import type { RouteFacts } from './schema';

/** Two positions this near each other are of one car park. */
export const SAME_PARKING_M = 300;

function spotOf(lat: number | null = null, lng: number | null = null): Spot | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Null where no parking is recorded. */
export function parkingOf(
  route: Partial<Pick<RouteFacts, 'parkingLat' | 'parkingLng'>>,
): Spot | null {
  return spotOf(route.parkingLat, route.parkingLng);
}

/** Null where the end of the cable is not recorded. */
export function exitOf(route: Partial<Pick<RouteFacts, 'exitLat' | 'exitLng'>>): Spot | null {
  return spotOf(route.exitLat, route.exitLng);
}
