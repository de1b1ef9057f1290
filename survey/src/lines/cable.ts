import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween, type Spot } from '@cengia/core/distance';
import { least } from 'd3-array';

import type { District } from '../paths/districts';
import { type Course, courseOf } from './course';
import { orient } from './direction';
import type { Line } from './findLines';
import { whyFragment } from './fragment';

/** What the map shows of a route. */
export interface Cable {
  line: Line;
  course: Course;
  /** Why this seems to be only a part of it, if it does. */
  fragment: string | null;
  /** Whether the course's start and exit are really the route's. */
  endsKnown: boolean;
}

/** A listed position further than this from a line of the route's name is not on the route. */
const ASTRAY_M = 300;

export async function cableOf(
  district: District,
  rows: RouteRows,
  line: Line | undefined,
): Promise<Cable | null> {
  const mapped = line && (await courseOf(district, line.ways));
  if (!line || !mapped) return null;

  const { course, isKnown } = orient(mapped, rows, district.map);
  const fragment = whyFragment(rows, line, course);

  return { line, course, fragment, endsKnown: isKnown && !fragment };
}

/** Where the route's marker belongs, if not where it is listed. */
export function betterPositionOf({ listed, measured }: RouteRows, cable: Cable): Spot | undefined {
  const { line, course, fragment, endsKnown } = cable;
  if (endsKnown) return course.start;

  const mapped = course.legs.flatMap((leg) => leg.line);
  const nearest = least(mapped, (spot) => metresBetween(spot, listed));
  if (!nearest || line.foundBy !== 'name') return undefined;

  // A long route may well reach from the listed position to what is mapped of it.
  const reachM = listed.lengthM ?? (fragment ? measured?.lengthM : 0) ?? 0;

  return metresBetween(nearest, listed) > Math.max(ASTRAY_M, reachM) ? nearest : undefined;
}
