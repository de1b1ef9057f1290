import { parkingOf, type RouteFacts } from '../routes';
import type { Spot } from '../search';

type Landmark = RouteFacts['landmarks'][number];

/** `somewhere` is some point of a route whose start is not known. */
export type WaypointKind = Landmark['kind'] | 'parking' | 'start' | 'somewhere' | 'exit';

export interface Waypoint extends Spot {
  kind: WaypointKind;
  name: string | null;
  altM: number | null;
}

const IN_THE_DAY: WaypointKind[] = [
  'parking',
  'nearest_parking',
  'lift_bottom',
  'lift_top',
  'start',
  'somewhere',
  'exit',
  'summit',
  'hut',
];

function carParkOf(route: RouteFacts): Waypoint[] {
  const { parkingName: name, dayFrom, landmarks } = route;
  const parking = parkingOf(route);
  if (!parking) return landmarks.filter(({ kind }) => kind === 'nearest_parking');

  const altM = dayFrom?.kind === 'road' ? dayFrom.altM : null;

  return [{ kind: 'parking', name, altM, ...parking }];
}

function cableEndsOf(route: RouteFacts): Waypoint[] {
  const { lat, lng, exitLat, exitLng } = route;

  const start: Waypoint = route.startKnown
    ? { kind: 'start', name: null, altM: route.startAltM, lat, lng }
    : { kind: 'somewhere', name: null, altM: null, lat, lng };
  if (exitLat === null || exitLng === null) return [start];

  return [start, { kind: 'exit', name: null, altM: route.exitAltM, lat: exitLat, lng: exitLng }];
}

/** The places of a route whose position is recorded, in the order of the day. */
export function waypointsOf(route: RouteFacts): Waypoint[] {
  const landmarks = route.landmarks.filter(({ kind }) => kind !== 'nearest_parking');

  return [...carParkOf(route), ...cableEndsOf(route), ...landmarks].sort(
    (a, b) => IN_THE_DAY.indexOf(a.kind) - IN_THE_DAY.indexOf(b.kind),
  );
}
