import type { EditableFacts, FactChanges } from './changes';
import { metresBetween } from './distance';
import { parkingOf } from './parking';

const PARKING_REACH_M = 25_000;

export interface Conflict {
  /** Also the API's error code, which the app translates. */
  code: 'altitudes_reversed' | 'parking_incomplete' | 'parking_too_far';
  message: string;
  between: (keyof EditableFacts)[];
  arises: (facts: EditableFacts) => boolean;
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
];

/** What the changes would leave at odds in a route. Facts that they do not touch are not judged. */
export function conflictsOf(route: EditableFacts, changes: FactChanges): Conflict[] {
  const changed = { ...route, ...changes };

  return CONFLICTS.filter(
    ({ between, arises }) => between.some((name) => name in changes) && arises(changed),
  );
}
