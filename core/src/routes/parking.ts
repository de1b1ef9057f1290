import type { Spot } from './distance';
import type { RouteFacts } from './schema';

/** Two positions this near each other are of one car park. */
export const SAME_PARKING_M = 300;

/** Null where no parking is recorded. */
export function parkingOf(
  route: Partial<Pick<RouteFacts, 'parkingLat' | 'parkingLng'>>,
): Spot | null {
  const { parkingLat: lat = null, parkingLng: lng = null } = route;

  return lat === null || lng === null ? null : { lat, lng };
}
