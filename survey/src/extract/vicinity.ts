import { metresBetween, type Spot } from '@cengia/core/distance';
import { cross, range } from 'd3-array';

import { boxAround } from '../geometry';

const CELL_DEGREES = 0.01;

function cellOf(lat: number, lng: number): number {
  return Math.round(lat / CELL_DEGREES) * 40_000 + Math.round(lng / CELL_DEGREES);
}

function centresBetween(low: number, high: number): number[] {
  return range(Math.floor(low / CELL_DEGREES), high / CELL_DEGREES + 1).map(
    (cell) => cell * CELL_DEGREES,
  );
}

/** Tells, to the nearest kilometre and fast enough for every node of a continent, what is near. */
export function vicinityOf(spots: Spot[], reachM: number): (lat: number, lng: number) => boolean {
  const cells = new Set<number>();

  for (const spot of spots) {
    const [west, south, east, north] = boxAround(spot, reachM);

    for (const [lat, lng] of cross(centresBetween(south, north), centresBetween(west, east))) {
      if (metresBetween(spot, { lat, lng }) <= reachM) cells.add(cellOf(lat, lng));
    }
  }

  return (lat, lng) => cells.has(cellOf(lat, lng));
}
