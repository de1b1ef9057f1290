import type { Spot } from '@cengia/core/distance';
import { ASPECTS } from '@cengia/core/routes';
import { sum } from 'd3-array';

import { RADIANS, towards } from '../geometry';
import { riseBetween } from './profile';
import type { Terrain } from './terrain';

/** Wide enough to see past a gully's sides, and narrow enough to stay on one face. */
const REACH_M = 50;

/** 1 where every slope along the cable falls the same way, and 0 where they cancel out. */
const LEAST_AGREEMENT = 0.6;

/** Along a crest the two sides balance, and the ground seems nearly level. */
const LEAST_SLOPE = 0.15;

/** The way that the ground falls along the cable. None where it falls no one way, as on a ridge. */
export async function aspectOf(
  terrain: Terrain,
  cable: Spot[],
): Promise<(typeof ASPECTS)[number] | undefined> {
  const around = await terrain.groundAt(
    cable.flatMap((spot) => [0, 90, 180, 270].map((bearing) => towards(spot, bearing, REACH_M))),
  );

  const falls = cable.flatMap((_spot, index) => {
    const [north, east, south, west] = around.slice(index * 4, index * 4 + 4);
    if (!north || !east || !south || !west) return [];

    const fall = { east: riseBetween(east, west), north: riseBetween(north, south) };

    return Number.isNaN(fall.east + fall.north) ? [] : fall;
  });

  const [east, north] = [sum(falls, (fall) => fall.east), sum(falls, (fall) => fall.north)];
  const agreement =
    Math.hypot(east, north) / sum(falls, (fall) => Math.hypot(fall.east, fall.north));
  const slope = Math.hypot(east, north) / (falls.length * 2 * REACH_M);
  if (!(agreement >= LEAST_AGREEMENT && slope >= LEAST_SLOPE)) return undefined;

  return ASPECTS.at(Math.round(Math.atan2(east, north) / RADIANS / 45));
}
