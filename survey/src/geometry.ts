import { metresBetween, type Spot } from '@cengia/core/distance';
import { extent, pairs, sum } from 'd3-array';

const METRES_PER_DEGREE = 111_320;

export const RADIANS = Math.PI / 180;

/** West, south, east and north, in degrees. */
export type Box = [number, number, number, number];

function shifted({ lat, lng }: Spot, eastM: number, northM: number): Spot {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS)),
  };
}

/** The bearing is in degrees, clockwise from north. */
export function towards(from: Spot, bearing: number, metres: number): Spot {
  return shifted(from, metres * Math.sin(bearing * RADIANS), metres * Math.cos(bearing * RADIANS));
}

export function boxAround(centre: Spot, reachM: number): Box {
  const southWest = shifted(centre, -reachM, -reachM);
  const northEast = shifted(centre, reachM, reachM);

  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function boxOf(spots: Spot[]): Box {
  const [west = 0, east = 0] = extent(spots, (spot) => spot.lng);
  const [south = 0, north = 0] = extent(spots, (spot) => spot.lat);

  return [west, south, east, north];
}

/** As drawn on a map, so a wall's height adds nothing. */
export function metresAlong(line: Spot[]): number {
  return sum(pairs(line, metresBetween));
}

/** The line with points added, so that none is more than a step from the next. */
export function inSteps(line: Spot[], stepM: number): Spot[] {
  const steps = pairs(line).flatMap(([from, to]) => {
    const count = Math.ceil(metresBetween(from, to) / stepM);

    return Array.from({ length: count }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / count,
      lng: from.lng + ((to.lng - from.lng) * step) / count,
    }));
  });

  return [...steps, ...line.slice(-1)];
}
