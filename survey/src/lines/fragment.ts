import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/distance';
import { extent, min } from 'd3-array';

import { isSidePath } from '../extract/tags';
import { metresOn } from '../paths/network';
import { isFine, profileOf } from '../terrain/profile';
import type { Course } from './course';
import type { Line } from './findLines';

const SHORTEST_M = { ids: 10, name: 40, position: 50 };
const LONGEST_GAPS_M = 300;
const FARTHEST_OFF_M = 1000;

/** A register's length is the whole trail's, of which the cable is often a small part. */
const LEAST_SHARE = { ofRegister: 0.2, ofLastSurvey: 0.5, ofReported: 0.4 };

/** Pages round a short route's figures generously. */
const SLACK_M = 75;

/** Why a line seems to be only part of its route. Null where nothing says so. */
export function whyFragment(rows: RouteRows, line: Line, course: Course): string | null {
  const { listed, reported, measured } = rows;
  const lengthM = Math.round(course.lengthM);
  const gapsM = Math.round(course.lengthM - metresOn(course.legs));

  if (lengthM < SHORTEST_M[line.foundBy]) return `it is ${lengthM} m long`;
  if (gapsM > LONGEST_GAPS_M) return `it has ${gapsM} m of gaps`;

  if (line.foundBy !== 'ids' && line.ways.every((way) => way.names.some(isSidePath))) {
    return 'it is named as a way to the ferrata or off it';
  }

  // The listed position is on the route, so the route reaches that much further than its line.
  const offM = Math.round(min(course.grounds, (ground) => metresBetween(ground, listed)) ?? 0);
  if (offM > FARTHEST_OFF_M && !listed.lengthM) return `it lies ${offM} m from the listed position`;

  if (lengthM < (listed.lengthM ?? 0) * LEAST_SHARE.ofRegister) {
    return `it is ${lengthM} m long, and the register has ${listed.lengthM} m`;
  }

  if (Math.max(lengthM, line.mappedM) < (measured?.lengthM ?? 0) * LEAST_SHARE.ofLastSurvey) {
    return `it is ${lengthM} m long, and was ${measured?.lengthM} m`;
  }

  const [lowest, highest] = extent(profileOf(course.grounds) ?? []);
  if (lowest === undefined) return null;

  // Coarse terrain can hide a wall, but none is much more than twice as high as it is long.
  const heightM = Math.round(Math.max(highest - lowest, isFine(course.grounds) ? 0 : lengthM));
  const { gainM, lengthM: cableM } = reported?.cable ?? {};

  const fallsShort = (metres: number, expected?: number | null): boolean =>
    metres < (expected ?? 0) * LEAST_SHARE.ofReported && metres + SLACK_M < (expected ?? 0);

  if (fallsShort(heightM, gainM)) return `it cannot hold the reported gain of ${gainM} m`;

  return !gainM && fallsShort(Math.hypot(lengthM, heightM), cableM)
    ? `it is ${lengthM} m long, and reports have ${cableM} m`
    : null;
}
