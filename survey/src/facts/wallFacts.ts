import type { Spot } from '@cengia/core/distance';

import { inSteps } from '../geometry';
import type { Cable } from '../lines/cable';
import { STEP_M } from '../lines/course';
import { aspectOf } from '../terrain/aspect';
import { horizonOf } from '../terrain/horizon';
import type { Terrain } from '../terrain/terrain';
import type { Facts } from './figures';

const VIEWPOINTS = [1 / 6, 3 / 6, 5 / 6];

/** Points on the cable itself, and not on the paths between its pieces. */
function spotsOn({ course, line }: Cable): Spot[] {
  return course.legs.flatMap((leg) =>
    line.ways.includes(leg.way) ? inSteps(leg.line, STEP_M) : [],
  );
}

/** The way that the wall faces, and its skyline. */
export async function wallFacts(
  terrain: Terrain,
  listed: Spot,
  cable: Cable | null,
): Promise<Facts> {
  const grounds = await terrain.groundAt(cable ? spotsOn(cable) : [listed]);
  const eyes = VIEWPOINTS.flatMap((share) => grounds[Math.floor(share * grounds.length)] ?? []);

  return { aspect: await aspectOf(terrain, grounds), horizon: await horizonOf(terrain, eyes) };
}
