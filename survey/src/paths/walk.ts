import type { Spot } from '@cengia/core/distance';

import type { Way } from '../extract/mapData';
import type { Going } from '../extract/tags';
import { inSteps, metresAlong } from '../geometry';
import { hasOwnName } from '../names';
import { climbOf, isFine, riseBetween } from '../terrain/profile';
import type { District } from './districts';
import type { Entry, Leg, Network } from './network';

/** The quickest way on foot between a point of a route and one of some places. */
export interface Walk<Goal extends Spot = Spot> {
  place: Goal;
  /** From the route outwards. */
  legs: Leg[];
  lengthM: number;
  /** Null without terrain, and then the time is that of level ground. */
  climb: { upM: number; downM: number } | null;
  /** Whether fine terrain lies under all of it. */
  isFine: boolean;
  minutes: number;
}

/** The rates up and down are fitted to the signposted times of a thousand trails. */
const METRES_AN_HOUR = { along: 4500, up: 640, down: 1400 };

/** How many times longer a way round may take before the walk goes this way. */
const RELUCTANCE: Record<Going, number> = {
  path: 1,
  road: 1.1,
  alpine: 1.5,
  private: 3,
  climb: 5,
  ferrata: 15,
};

/** A few cables with no name of their own, and of no route, are just part of a mountain path. */
const CABLED_PATH_RELUCTANCE = 2;

const PROFILE_STEP_M = 25;

function minutesFor(metres: number, upM: number, downM: number): number {
  const { along, up, down } = METRES_AN_HOUR;

  return 60 * (metres / along + upM / up + downM / down);
}

export function usualReluctance({ routeWays }: District, way: Way): number {
  const isCabledPath = way.going === 'ferrata' && !routeWays.has(way) && !hasOwnName(way.names);

  return isCabledPath ? CABLED_PATH_RELUCTANCE : RELUCTANCE[way.going];
}

/** A hop off the paths costs more and more, so that none cuts a corner. */
function doorsOf<Goal extends Spot>(network: Network, place: Goal): (Entry & { place: Goal })[] {
  return network.doorsOf(place).map(({ node, metres }) => ({
    node,
    place,
    cost: minutesFor(metres, 0, 0) * (2 + metres / 25),
  }));
}

/** Walks `to` the point from the best of the places, or `from` the point to the best of them. */
export async function walk<Goal extends Spot>(
  district: District,
  direction: 'to' | 'from',
  point: Spot,
  places: Goal[],
  reluctanceOf = (way: Way): number => usualReluctance(district, way),
): Promise<Walk<Goal> | null> {
  const { network, terrain } = district;

  // The search always spreads from the point, and so stays near it.
  const found = network.find({
    from: doorsOf(network, point),
    to: places.flatMap((place) => doorsOf(network, place)),
    costOf: (way, metres, near, far) => {
      const riseM = (direction === 'from' ? riseBetween(near, far) : riseBetween(far, near)) || 0;

      return reluctanceOf(way) * minutesFor(metres, Math.max(riseM, 0), Math.max(-riseM, 0));
    },
  });
  if (!found) return null;

  const { place } = found.goal;
  const outwards = [point, ...found.legs.flatMap((leg) => leg.line), place];
  const line = direction === 'from' ? outwards : outwards.reverse();

  const grounds = await terrain.groundAt(inSteps(line, PROFILE_STEP_M));
  const climb = climbOf(grounds);
  const lengthM = metresAlong(line);
  const minutes = minutesFor(lengthM, climb?.upM ?? 0, climb?.downM ?? 0);

  return { place, legs: found.legs, lengthM, climb, isFine: isFine(grounds), minutes };
}
