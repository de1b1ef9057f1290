import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/distance';
import { extent, sum } from 'd3-array';

import type { MapData } from '../extract/mapData';
import { likeness } from '../names';
import { heightOf, isFine, profileOf, riseBetween } from '../terrain/profile';
import type { Ground } from '../terrain/terrain';
import { CLIMB_SLOPE, type Course, startingNear, turned } from './course';

/** The least difference in height by which two ends can be told apart. */
const CLEAR_RISE_M = { fine: 10, coarse: 30 };

/** The share of its whole range of heights by which a climb ends higher than it began. */
const CLIMB_SHARE = 0.6;

const METRES_A_MINUTE_AT_MOST = 25;

const TRAVERSE_M = 500;

/** Where a way down begins. Further on, a round may well pass the start again. */
const WAY_OFF = { places: 2, reachM: 1500 };

/** A place lies beyond one end if it is nearer to it by this share of the span between the two. */
const BEYOND_SHARE = 0.7;

/** Each witness gives the course as it is walked, or nothing if it cannot tell. */
type Witness = (upwards: Course, rows: RouteRows) => Course | undefined;

/** How much higher the exit is, or 0 where the terrain cannot tell. */
function clearRiseOf({ start, exit }: Course): number {
  const riseM = riseBetween(start, exit);

  return riseM >= CLEAR_RISE_M[isFine([start, exit]) ? 'fine' : 'coarse'] ? riseM : 0;
}

const reportedHeights: Witness = (upwards, { reported }) => {
  const { startAltM, exitAltM } = reported?.cable ?? {};
  const riseM = clearRiseOf(upwards);
  if (!startAltM || riseM === 0) return undefined;

  const misfitOf = ({ start, exit }: Course): number =>
    Math.abs(heightOf(start) - startAltM) + (exitAltM ? Math.abs(heightOf(exit) - exitAltM) : 0);

  // A page's height is often 50 m out, so it settles only what is well beyond that.
  return [upwards, turned(upwards)].find(
    (course) => 2 * misfitOf(course) + 50 < misfitOf(turned(course)),
  );
};

/** A day from a lift's top can be too high for its short approach to reach the lower end. */
const reportedApproach: Witness = (upwards, { reported }) => {
  const reachM = (reported?.approachMin ?? NaN) * METRES_A_MINUTE_AT_MOST + 100;
  const isReached = (end: Ground): boolean =>
    Math.abs(heightOf(end) - (reported?.dayFrom?.altM ?? NaN)) < reachM;

  return isReached(upwards.exit) && !isReached(upwards.start) && clearRiseOf(upwards) > reachM
    ? turned(upwards)
    : undefined;
};

const reportedDescent: Witness = (upwards, { reported }) =>
  reported?.direction === 'down' && clearRiseOf(upwards) > 0 ? turned(upwards) : undefined;

const mappedOneWay: Witness = (upwards) => {
  const forwardsM = sum(upwards.legs, ({ way, forwards, metres }) =>
    way.oneway ? metres * (forwards ? 1 : -1) : 0,
  );
  if (Math.abs(forwardsM) < upwards.lengthM / 2) return undefined;

  return forwardsM > 0 ? upwards : turned(upwards);
};

const plainClimb: Witness = (upwards, { reported }) => {
  const riseM = clearRiseOf(upwards);
  const [lowest = 0, highest = 0] = extent(profileOf(upwards.grounds) ?? []);
  const leastM = Math.max(CLIMB_SLOPE * upwards.lengthM, CLIMB_SHARE * (highest - lowest));

  return riseM >= leastM && reported?.direction !== 'across' ? upwards : undefined;
};

/** A row that names the route's ends is placed at the first of them. */
const listedEnds: Witness = (upwards, { listed }) => {
  const course = startingNear(listed, upwards);
  const isAtStart = 2 * metresBetween(listed, course.start) < metresBetween(listed, course.exit);

  return isAtStart && (listed.startsAt ?? listed.endsAt) ? course : undefined;
};

const WITNESSES = [
  reportedDescent,
  reportedHeights,
  reportedApproach,
  mappedOneWay,
  plainClimb,
  listedEnds,
];

/** Whether the reported way down begins beyond this course's start. */
function isLeftAtStart({ start, exit }: Course, { reported }: RouteRows, map: MapData): boolean {
  const named = reported?.wayDown?.via.slice(0, WAY_OFF.places) ?? [];
  const leadM = BEYOND_SHARE * metresBetween(start, exit);

  return map
    .placesNear(start, WAY_OFF.reachM, 'hut', 'bivouac', 'lake')
    .filter((place) => likeness(named, place.names) > 0)
    .some((place) => metresBetween(place, start) + leadM < metresBetween(place, exit));
}

/** Turns a course the way that it is walked. Where that is not known, it goes uphill. */
export function orient(
  course: Course,
  rows: RouteRows,
  map: MapData,
): { course: Course; isKnown: boolean } {
  const upwards = riseBetween(course.start, course.exit) < 0 ? turned(course) : course;
  const [walked] = WITNESSES.flatMap((witness) => witness(upwards, rows) ?? []);
  if (!walked) return { course: upwards, isKnown: false };

  // A traverse is walked either way, and its start must be that of the day that is described.
  const isTraverse =
    metresBetween(walked.start, walked.exit) > TRAVERSE_M && !plainClimb(upwards, rows);
  const isReversed = isTraverse && isLeftAtStart(walked, rows, map);

  return { course: isReversed ? turned(walked) : walked, isKnown: true };
}
