import { metresBetween, type Spot } from '@cengia/core/distance';
import { cross, greatest, least, pairs, rollup } from 'd3-array';

import type { Way } from '../extract/mapData';
import { inSteps, metresAlong } from '../geometry';
import type { District } from '../paths/districts';
import { type Junction, type Leg, metresOn } from '../paths/network';
import { riseBetween } from '../terrain/profile';
import type { Ground } from '../terrain/terrain';

/** A route's line from one end to the other, with the paths between its pieces and no variants. */
export interface Course {
  start: Ground;
  exit: Ground;
  legs: Leg[];
  /** Every few metres along it, and straight across any gap. */
  grounds: Ground[];
  lengthM: number;
}

export const STEP_M = 10;

/** A wall is short on the map, so height counts for more in telling which ends are the main ones. */
const HEIGHT_WEIGHT = 3;

const COST_A_METRE = { own: 1, other: 10, gap: 30 };

/** A line that rises by less than this share of its length is a traverse. */
export const CLIMB_SLOPE = 0.2;

/** Where the cable stops, or another way meets it. */
async function possibleEnds({ map, network, terrain }: District, ways: Way[]): Promise<Junction[]> {
  const steps = ways.flatMap(({ nodes }) => [...pairs(nodes), ...pairs([...nodes].reverse())]);
  const onward = rollup(
    steps,
    (some) => new Set(some.map(([, next]) => next)).size,
    ([node]) => node,
  );

  const junctions = [...onward.keys()].filter((node) => network.waysAt(node).length > 0);
  const ends = junctions.filter(
    (node) => onward.get(node) === 1 || network.waysAt(node).some((way) => !ways.includes(way)),
  );

  const nodes = ends.length > 1 ? ends : junctions;
  const grounds = await terrain.groundAt(map.nodes.lineOf(nodes));

  return grounds.map((ground, index) => ({ node: nodes[index] ?? NaN, ground }));
}

function heightBetween(one: Junction, other: Junction): number {
  return Math.abs(riseBetween(one.ground, other.ground) || 0);
}

function spanOf(one: Junction, other: Junction): number {
  return metresBetween(one.ground, other.ground) + HEIGHT_WEIGHT * heightBetween(one, other);
}

/**
 * A climb runs from its foot to its top, and leaves out any cabled way down. A traverse takes in
 * as much cable as it can. Which end is the start is left open, unless the ends are given.
 */
export async function courseOf(
  district: District,
  ways: Way[],
  given?: [Spot, Spot],
): Promise<Course | null> {
  const ends = await possibleEnds(district, ways);
  const couples = cross(ends, ends).filter(([one, other]) => one.node < other.node);
  const isOwn = (way: Way): boolean => ways.includes(way);

  const bridges = couples.map(([one, other]) => ({
    from: one.node,
    to: other.node,
    cost: COST_A_METRE.gap * metresBetween(one.ground, other.ground),
  }));

  const legsBetween = (from: Junction, to: Junction): Leg[] =>
    district.network.find({
      from: [{ node: from.node, cost: 0 }],
      to: [{ node: to.node, cost: 0 }],
      costOf: (way, metres) => metres * COST_A_METRE[isOwn(way) ? 'own' : 'other'],
      bridges,
    })?.legs ?? [];

  const farthestFrom = (from: Junction): Junction =>
    greatest(ends, (to) => metresOn(legsBetween(from, to), isOwn)) ?? from;

  function mainEnds(): Junction[] {
    const [one, other] = greatest(couples, (couple) => spanOf(...couple)) ?? [];
    if (!one || !other) return [];

    const isClimb = heightBetween(one, other) >= CLIMB_SLOPE * metresOn(legsBetween(one, other));
    if (isClimb) return [one, other];

    const far = farthestFrom(one);

    return [farthestFrom(far), far];
  }

  const [start, exit] =
    given?.map((spot) => least(ends, (end) => metresBetween(end.ground, spot))) ?? mainEnds();
  if (!start || !exit) return null;

  const legs = legsBetween(start, exit);
  const line = [start.ground, ...legs.flatMap((leg) => leg.line), exit.ground];
  const grounds = await district.terrain.groundAt(inSteps(line, STEP_M));

  return { start: start.ground, exit: exit.ground, legs, grounds, lengthM: metresAlong(line) };
}

export function turned({ start, exit, legs, grounds, lengthM }: Course): Course {
  return {
    start: exit,
    exit: start,
    legs: legs
      .map((leg) => ({ ...leg, line: [...leg.line].reverse(), forwards: !leg.forwards }))
      .reverse(),
    grounds: [...grounds].reverse(),
    lengthM,
  };
}

export function startingNear(spot: Spot, course: Course): Course {
  return least([course, turned(course)], ({ start }) => metresBetween(start, spot)) ?? course;
}
