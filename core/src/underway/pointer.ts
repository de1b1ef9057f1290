import { bearing } from '@turf/bearing';

import { metresBetween, type Spot } from '../distance';
import { ASPECTS, type RouteFacts } from '../routes';

export interface Pointer {
  metres: number;
  /** Clockwise from north. */
  degrees: number;
  towards: (typeof ASPECTS)[number];
}

export function bearingBetween(from: Spot, to: Spot): number {
  return (bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/** Null where the route's position is only some point of it, which could be high on the wall. */
export function pointerToStart(route: RouteFacts, from: Spot): Pointer | null {
  if (!route.startKnown) return null;

  const degrees = bearingBetween(from, route);
  const towards = ASPECTS[Math.round(degrees / 45)] ?? 'N';

  return { metres: metresBetween(from, route), degrees, towards };
}
