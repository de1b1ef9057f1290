import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween, type Spot } from '@cengia/core/distance';
import { parkingOf } from '@cengia/core/routes';

import type { MapData } from './extract/mapData';
import { REACH_M, readExtract } from './extract/readExtract';
import { findLines, type Line } from './lines/findLines';
import type { Progress } from './progress';

/** Some way comes this close to any route in the land that an extract covers. */
const COVERED_M = 500;

export interface Coverage {
  map: MapData;
  lines: Map<string, Line>;
  covered: RouteRows[];
}

/** The places round which a route needs the map: itself, and a car park that is a long way off. */
export function centresOf({ listed, reported }: RouteRows): (Spot & { osm?: string[] })[] {
  const parking = parkingOf({ ...listed, ...reported });

  return parking && metresBetween(parking, listed) > 0.75 * REACH_M ? [listed, parking] : [listed];
}

/** At an extract's edge, a route's ways are cut or missing, though paths come close. */
function isCovered(map: MapData, { listed, measured }: RouteRows, line?: Line): boolean {
  if (line) return !line.ways.some((way) => way.clipped);
  if (measured?.startKnown && listed.osm?.some((id) => id.startsWith('w'))) return false;

  return map
    .waysNear(listed, COVERED_M)
    .some((way) => map.nodes.lineOf(way.nodes).some((at) => metresBetween(at, listed) < COVERED_M));
}

/** Reads an extract, and finds the routes that it covers and their lines. */
export async function coverageOf(
  extract: string,
  routes: RouteRows[],
  progress: Progress,
): Promise<Coverage> {
  const listed = routes.map((route) => route.listed);

  const map = await readExtract(extract, routes.flatMap(centresOf), (share) => {
    progress('Reading the extract', share);
  }).catch((cause: Error) => {
    throw new Error(`${extract}: ${cause.message}`, { cause });
  });

  const lines = findLines(map, listed);
  const covered = routes.filter((route) => isCovered(map, route, lines.get(route.listed.id)));
  if (covered.length === 0) throw new Error(`${extract}: The extract covers none of the routes`);

  return { map, lines, covered };
}
