import type { RouteFacts } from '../routes';
import { type Track, writeGpx } from '../tracks';
import { type WaypointKind, waypointsOf } from './waypoints';

/** Garmin's names. Some point of a route has none: a watch would lead people straight to it. */
const SYMBOLS: Record<WaypointKind, string | null> = {
  parking: 'Parking Area',
  nearest_parking: 'Parking Area',
  lift_bottom: 'Ground Transportation',
  lift_top: 'Ground Transportation',
  start: 'Flag, Green',
  somewhere: null,
  exit: 'Flag, Red',
  summit: 'Summit',
  hut: 'Lodging',
};

/** A route's places for a watch or a navigation app, with its line if there is one. */
export function routeGpx(
  route: RouteFacts,
  wordFor: (kind: WaypointKind) => string,
  track?: Track,
): string {
  const waypoints = waypointsOf(route).flatMap(({ kind, name, altM, lat, lng }) => {
    const symbol = SYMBOLS[kind];
    if (!symbol) return [];

    // A watch cuts a name short, so what the place is comes first.
    return { lat, lng, heightM: altM, symbol, name: `${wordFor(kind)}: ${name ?? route.name}` };
  });

  // The catalogue's positions are measured on OpenStreetMap, whoever drew the line.
  return writeGpx(route.name, { segments: track?.segments ?? [], creditsOsm: true }, waypoints);
}
