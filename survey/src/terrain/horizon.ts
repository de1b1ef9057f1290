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
const EYE_M = 2;

async function skylineFrom(terrain: Terrain, eye: Ground): Promise<(number | undefined)[]> {
  const seen = await terrain.groundAt(
    BEARINGS.flatMap((bearing) => DISTANCES_M.map((metres) => towards(eye, bearing, metres))),
  );

  return BEARINGS.map((_bearing, ray) =>
    max(DISTANCES_M, (metres, step) => {
      const ground = seen[ray * DISTANCES_M.length + step];
      if (!ground || (metres < NEAREST_COARSE_M && !isFine([eye, ground]))) return undefined;

      return Math.atan2(riseBetween(eye, ground) - EYE_M, metres) / RADIANS;
    }),
  );
}

/** The skyline that the sun must clear to shine on half of these places. */
export async function horizonOf(terrain: Terrain, eyes: Ground[]): Promise<MeasuredRow['horizon']> {
  const skylines: (number | undefined)[][] = [];
  for (const eye of eyes) skylines.push(await skylineFrom(terrain, eye));

  const angles = BEARINGS.flatMap((_, ray) => median(skylines, (skyline) => skyline[ray]) ?? []);
  if (angles.length < BEARINGS.length) return undefined;

  return { angles: angles.map((angle) => Math.max(0, Math.round(angle))), fine: isFine(eyes) };
}
