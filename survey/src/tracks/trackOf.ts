import type { RouteRows } from '@cengia/core/catalogue';
import { parkingOf } from '@cengia/core/routes';
import type { Spot } from '@cengia/core/search';
import type { Segment } from '@cengia/core/tracks';
import { joinWays } from '@cengia/server/features/tracks/osm/joinWays';

import type { Way } from '../extract/mapData';
import { courseOf } from '../lines/course';
import type { Line } from '../lines/findLines';
import type { District } from '../paths/districts';
import { type Leg, metresOn } from '../paths/network';
import { walk } from '../paths/walk';

/** How much of the walk from the car park the named trails must make up, to be its approach. */
const LEAST_NAMED_SHARE = 0.8;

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

/** A route's mapped line, from its start. It has no way down, and nothing that nobody mapped. */
export async function trackOf(district: District, rows: RouteRows, line: Line): Promise<Segment[]> {
  const position = { ...rows.listed, ...rows.measured };
  const course = await courseOf(district, line.ways);
  const approach = position.startKnown ? await approachOf(district, rows, position) : [];

  const pieces = [
    ...line.ways.map((way) => ({ way, line: district.map.nodes.lineOf(way.nodes) })),
    ...(course?.legs ?? []),
    ...approach,
  ];

  return joinWays(
    pieces
      .filter(({ way }) => !way.inferred)
      .map((piece) => piece.line.map((spot) => ({ ...spot, heightM: null }))),
    approach.at(-1)?.line.at(-1) ?? position,
  );
}
