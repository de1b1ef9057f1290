import type { RouteRows } from '@cengia/core/catalogue';
import type { Spot } from '@cengia/core/distance';
import { parkingOf } from '@cengia/core/routes';
import type { Segment } from '@cengia/core/tracks';
import { joinWays } from '@cengia/server/features/tracks/osm/joinWays';

import type { Way } from '../extract/mapData';
import { courseOf } from '../lines/course';
import type { Line } from '../lines/findLines';
import { whyFragment } from '../lines/fragment';
import type { District } from '../paths/districts';
import { type Leg, metresOn } from '../paths/network';
import { walk } from '../paths/walk';

/** How much of the walk from the car park the named trails must make up, to be its approach. */
const LEAST_NAMED_SHARE = 0.8;

/** A shorter part of a route shows no more than its pin, and would pass for its track. */
const SHORTEST_PART_M = 100;

/** The walk from the confirmed car park, if it keeps to trails that reports name, and only those. */
async function approachOf(
  district: District,
  { reported }: RouteRows,
  start: Spot,
): Promise<Leg[]> {
  const parking = reported?.dayFrom?.kind === 'road' && parkingOf(reported);
  const trails = reported?.wayDown?.trails ?? [];
  if (!parking || trails.length === 0) return [];

  const isNamed = (way: Way): boolean =>
    way.going !== 'ferrata' && way.trails.some((trail) => trails.includes(trail));

  const { legs = [], lengthM = 0 } = (await walk(district, 'to', start, [parking])) ?? {};
  if (metresOn(legs, isNamed) < LEAST_NAMED_SHARE * lengthM) return [];

  return legs.filter((leg) => isNamed(leg.way));
}

function knownEndsOf({ measured }: RouteRows): [Spot, Spot] | undefined {
  const { lat, lng, exitLat, exitLng } = measured ?? {};
  if (!lat || !lng || !exitLat || !exitLng) return undefined;

  return [
    { lat, lng },
    { lat: exitLat, lng: exitLng },
  ];
}

/** A route's mapped line, from its start. No way down is worked out, and no gap is filled. */
export async function trackOf(district: District, rows: RouteRows, line: Line): Promise<Segment[]> {
  const ends = knownEndsOf(rows);
  const course = await courseOf(district, line.ways, ends);
  const isWhole = course && !whyFragment(rows, line, course);
  const isUsefulPart = line.foundBy === 'ids' && line.mappedM >= SHORTEST_PART_M;
  if (!isWhole && !isUsefulPart) return [];

  // Without known ends, a path between two pieces might be a shortcut downhill.
  const links = ends && course ? course.legs : [];
  const approach = ends ? await approachOf(district, rows, ends[0]) : [];
  const own = line.ways.map((way) => ({ way, line: district.map.nodes.lineOf(way.nodes) }));

  const pieces = [...links, ...approach, ...own]
    .filter(({ way }) => !way.inferred)
    .map((piece) => piece.line.map((spot) => ({ ...spot, heightM: null })));

  return joinWays(pieces, approach.at(-1)?.line.at(-1) ?? ends?.[0] ?? rows.listed);
}
