import { SAME_PARKING_M } from '../routes';
import { metresBetween, type Spot } from '../search';
import type { Waypoint, WaypointKind } from './waypoints';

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
 * Tells the walks in one piece of a route's line from the rest. Only a line that comes from the
 * car park is known to have any, so a cable is never drawn as a walk for want of knowledge.
 */
export function stretchesOf(points: readonly Spot[], waypoints: Waypoint[]): Stretch[] {
  const find = (kind: WaypointKind): Spot | undefined =>
    waypoints.find((each) => each.kind === kind);

  const parking = find('parking');
  const isAtCar = (spot: Spot | undefined): boolean =>
    !!parking && !!spot && metresBetween(spot, parking) <= SAME_PARKING_M;

  const start = passing(points, find('start'));
  const exit = passing(points, find('exit'));

  const walksIn = isAtCar(points[0]) && start > 0 && (exit < 0 || exit > start);
  if (!walksIn) return [{ kind: 'cable', points }];

  const end = exit > start && isAtCar(points.at(-1)) ? exit : points.length;
  const stretches: Stretch[] = [
    { kind: 'walk', points: points.slice(0, start + 1) },
    { kind: 'cable', points: points.slice(start, end + 1) },
    { kind: 'walk', points: points.slice(end) },
  ];

  return stretches.filter((stretch) => stretch.points.length > 1);
}
