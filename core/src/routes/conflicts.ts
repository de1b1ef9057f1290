import { metresBetween } from '../distance';
import { addsUp, STAGE_TIMES } from './addUp';
import { withEdits } from './edits';
import { exitOf, parkingOf } from './parking';
import type { RouteFacts } from './schema';

const PARKING_REACH_M = 25_000;
const EXIT_REACH_M = 15_000;

export interface Conflict {
  /** Also the API's error code, which the app translates. */
  code:
    | 'altitudes_reversed'
    | 'parking_incomplete'
    | 'parking_too_far'
    | 'exit_incomplete'
    | 'exit_too_far'
    | 'times_at_odds';
  message: string;
  between: (keyof RouteFacts)[];
  arises: (facts: RouteFacts) => boolean;
}

// Gain is not held against length: a length measured on the map can be less than a wall's height.
const CONFLICTS: Conflict[] = [
  {
    code: 'altitudes_reversed',
    message: 'The lowest point would be above the highest',
    between: ['altMinM', 'altMaxM'],
    arises: ({ altMinM, altMaxM }) => altMinM !== null && altMaxM !== null && altMinM > altMaxM,
  },
  {
    code: 'parking_incomplete',
    message: 'The parking needs both a latitude and a longitude',
    between: ['parkingLat', 'parkingLng'],
    arises: ({ parkingLat, parkingLng }) => (parkingLat === null) !== (parkingLng === null),
  },
  {
    code: 'parking_too_far',
    message: `The parking would be more than ${PARKING_REACH_M / 1000} km from the route`,
    between: ['lat', 'lng', 'parkingLat', 'parkingLng'],
    arises: (facts) => metresBetween(facts, parkingOf(facts) ?? facts) > PARKING_REACH_M,
  },
  {
    code: 'exit_incomplete',
    message: 'The exit needs both a latitude and a longitude',
    between: ['exitLat', 'exitLng'],
    arises: ({ exitLat, exitLng }) => (exitLat === null) !== (exitLng === null),
  },
  {
    code: 'exit_too_far',
    message: `The exit would be more than ${EXIT_REACH_M / 1000} km from the start`,
    between: ['lat', 'lng', 'exitLat', 'exitLng'],
    arises: (facts) => metresBetween(facts, exitOf(facts) ?? facts) > EXIT_REACH_M,
  },
  {
    code: 'times_at_odds',
    message: 'Approach, time on route and way back would not add up to the whole day',
    between: [...STAGE_TIMES, 'dayMin'],
    arises: (facts) => !addsUp(facts),
  },
];

/** What the changes would leave at odds in a route. Facts that they do not touch are not judged. */
export function conflictsOf(route: RouteFacts, changes: Partial<RouteFacts>): Conflict[] {
  const changed = withEdits(route, changes);

  return CONFLICTS.filter(
    ({ between, arises }) => between.some((name) => name in changes) && arises(changed),
  );
}
