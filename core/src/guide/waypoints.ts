import type { Spot } from '../distance';
import { exitOf, parkingOf, type RequiredFact, type RouteFacts } from '../routes';
import { SAME_HEIGHT_M, topOf } from './figures';

type Landmark = RouteFacts['landmarks'][number];

/** A route that may not have its name or grade yet. */
type Site = Omit<RouteFacts, RequiredFact> & Spot;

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

function carParkOf(route: Site): Waypoint[] {
  const { parkingName: name, dayFrom, landmarks, reported } = route;
  const parking = parkingOf(route);
  if (!parking) return landmarks.filter(({ kind }) => kind === 'nearest_parking');

  // A reported start's height is not that of a car park which has been corrected since.
  const agree = reported.includes('parkingLat') || !reported.includes('dayFrom');
  const altM = agree && dayFrom?.kind === 'road' ? dayFrom.altM : null;

  return [{ kind: 'parking', name, altM, ...parking }];
}

function cableEndsOf(route: Site): Waypoint[] {
  const { lat, lng } = route;
  const exit = exitOf(route);

  const start: Waypoint = route.startKnown
    ? { kind: 'start', name: null, altM: route.startAltM, lat, lng }
    : { kind: 'somewhere', name: null, altM: null, lat, lng };

  return exit ? [start, { kind: 'exit', name: null, altM: route.exitAltM, ...exit }] : [start];
}

/** A summit that merely stands nearby is no place to send anyone. */
function isTheTop({ name, altM }: Landmark, route: Site): boolean {
  if (name !== null && name === route.dayTop?.name) return true;

  return altM !== null && Math.abs(altM - (topOf(route)?.altM ?? 0)) < SAME_HEIGHT_M;
}

/** The places of a route whose position is recorded, in the order of the day. */
export function waypointsOf(route: Site): Waypoint[] {
  const landmarks = route.landmarks.filter((mark) =>
    mark.kind === 'summit' ? isTheTop(mark, route) : mark.kind !== 'nearest_parking',
  );

  return [...carParkOf(route), ...cableEndsOf(route), ...landmarks].sort(
    (a, b) => IN_THE_DAY.indexOf(a.kind) - IN_THE_DAY.indexOf(b.kind),
  );
}
