import type { Spot } from './distance';
import type { RouteFacts } from './schema';

/** Null where no parking is recorded. */
export function parkingOf(
  route: Partial<Pick<RouteFacts, 'parkingLat' | 'parkingLng'>>,
): Spot | null {
  const { parkingLat: lat = null, parkingLng: lng = null } = route;

  return lat === null || lng === null ? null : { lat, lng };
}
