import { metresBetween } from '@cengia/core/distance';
import type { RouteFacts } from '@cengia/core/routes';
import { closestApproach, type Segment, TrackFault } from '@cengia/core/tracks';

/** A route's recorded position can be rough. */
const POSITION_SLACK_M = 2000;

/** What a route is taken to be when its length is not recorded. */
const LONG_ROUTE_M = 8000;

/** Room for a tour from hut to hut. A recording that goes further often begins at a front door. */
const APPROACH_M = 25_000;

function inKilometres(metres: number): string {
  return `${(metres / 1000).toFixed(1)} km`;
}

/** Any part of a route lies within its length of its position. A line further off is another's. */
function reachOf(route: RouteFacts): number {
  return (route.lengthM ?? LONG_ROUTE_M) + POSITION_SLACK_M;
}

export function reachesRoute(segments: Segment[], route: RouteFacts): boolean {
  return closestApproach(segments, route) <= reachOf(route);
}

export function checkNearRoute(segments: Segment[], route: RouteFacts): void {
  const distanceM = closestApproach(segments, route);
  const reachM = reachOf(route);
  const boundM = reachM + APPROACH_M;

  if (distanceM > reachM) {
    throw new TrackFault(
      'track_too_far',
      `The line lies ${inKilometres(distanceM)} from the route, and must come within ${inKilometres(reachM)}`,
    );
  }

  if (segments.flat().some((point) => metresBetween(point, route) > boundM)) {
    throw new TrackFault(
      'track_strays',
      `Part of the line lies over ${inKilometres(boundM)} from the route. Cut off the journey there`,
    );
  }
}
