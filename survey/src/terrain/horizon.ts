import type { MeasuredRow } from '@cengia/core/catalogue';
import { max, median, range } from 'd3-array';

import { RADIANS, towards } from '../geometry';
import { isFine, riseBetween } from './profile';
import type { Ground, Terrain } from './terrain';

const BEARINGS = range(0, 360, 15);

/** From 20 m to 10 km, in steps that grow with the distance. */
const DISTANCES_M = range(56).map((step) => 20 * 1.12 ** step);

/** Nearer than this, coarse terrain knows only the slope that the cable lies on. */
const NEAREST_COARSE_M = 100;

/** Beyond this, fine terrain adds little but time. */
const FARTHEST_FINE_M = 3000;
const EYE_M = 2;

async function skylineFrom(
  terrain: Terrain,
  eye: Ground,
  bearing: number,
): Promise<number | undefined> {
  const ray = DISTANCES_M.map((metres) => towards(eye, bearing, metres));
  const firstFar = DISTANCES_M.findIndex((metres) => metres > FARTHEST_FINE_M);

  const seen = [
    ...(await terrain.groundAt(ray.slice(0, firstFar))),
    ...(await terrain.roughGroundAt(ray.slice(firstFar))),
  ];

  return max(DISTANCES_M, (metres, step) => {
    const ground = seen[step];
    if (!ground || (metres < NEAREST_COARSE_M && !isFine([eye, ground]))) return undefined;

    return Math.atan2(riseBetween(eye, ground) - EYE_M, metres) / RADIANS;
  });
}

/** The skyline that the sun must clear to shine on half of these places. */
export async function horizonOf(terrain: Terrain, eyes: Ground[]): Promise<MeasuredRow['horizon']> {
  const angles: number[] = [];

  for (const bearing of BEARINGS) {
    const skylines: (number | undefined)[] = [];
    for (const eye of eyes) skylines.push(await skylineFrom(terrain, eye, bearing));

    const angle = median(skylines);
    if (angle === undefined) return undefined;

    angles.push(Math.max(0, Math.round(angle)));
  }

  return { angles, fine: isFine(eyes) };
}
