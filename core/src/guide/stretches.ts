import { metresBetween, type Spot } from '../distance';
import { type RouteFacts, SAME_PARKING_M } from '../routes';
import { CABLE_MARKS, type Track, type TrackPoint } from '../tracks';
import { type Waypoint, type WaypointKind, waypointsOf } from './waypoints';

/** A line that comes this near to an end of the cable passes it. */
const PASSING_M = 40;

export interface Stretch {
  kind: 'cable' | 'walk';
  points: readonly Spot[];
}

/** The index of the point at which a line passes a spot, or -1. */
function passing(points: readonly Spot[], spot: Spot | undefined): number {
  if (!spot) return -1;

  const metres = points.map((point) => metresBetween(point, spot));

  return metres.indexOf(metres.reduce((least, each) => Math.min(least, each), PASSING_M));
}

/**
 * The indexes between which a line with no marks is cable. Only one that comes from the car park is
 * known to have any walk, so a cable is never drawn as a walk for want of knowledge.
 */
function cableEndsOf(points: readonly Spot[], waypoints: Waypoint[]): number[] {
  const find = (kind: WaypointKind): Spot | undefined =>
    waypoints.find((each) => each.kind === kind);

  const parking = find('parking');
  const isAtCar = (spot: Spot | undefined): boolean =>
    !!parking && !!spot && metresBetween(spot, parking) <= SAME_PARKING_M;

  const start = passing(points, find('start'));
  const exit = passing(points, find('exit'));

  const walksIn = isAtCar(points[0]) && start > 0 && (exit < 0 || exit > start);
  if (!walksIn) return [];

  return exit > start && isAtCar(points.at(-1)) ? [start, exit] : [start];
}

/** Tells the walks in one piece of a route's line from the rest. */
export function stretchesOf(
  points: readonly Omit<TrackPoint, 'heightM'>[],
  waypoints: Waypoint[] = [],
): Stretch[] {
  const marked = CABLE_MARKS.map((end) => points.findIndex(({ mark }) => mark === end));
  const [first = -1, last = -1] = marked;
  const isMarked = first >= 0 && last > first;

  const [start = 0, end = points.length] = isMarked ? marked : cableEndsOf(points, waypoints);
  const stretches: Stretch[] = [
    { kind: 'walk', points: points.slice(0, start + 1) },
    { kind: 'cable', points: points.slice(start, end + 1) },
    { kind: 'walk', points: points.slice(end) },
  ];

  return stretches.filter((stretch) => stretch.points.length > 1);
}

/** Whether a line goes on from the cable to a way back. OpenStreetMap's never has one. */
export function coversTheDay({ segments, creditsOsm }: Track, route: RouteFacts): boolean {
  return !creditsOsm && stretchesOf(segments.flat(), waypointsOf(route)).at(-1)?.kind === 'walk';
}
