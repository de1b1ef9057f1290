import type { Segment } from '@cengia/core/tracks';

import type { Context } from '../../../context';
import { routes } from '../../../tables/routes';
import { joinWays } from './joinWays';
import { offerLine, type RouteImport } from './offerLine';
import { gatherLines, type Shape, shapesById } from './shapes';

export interface OsmImport {
  /** The routes for which the export has a line. */
  matched: RouteImport[];
  /** The routes that name ways or relations, none of which the export has. */
  notInExport: string[];
  /** The routes that name no way or relation, and can only get a GPX file. */
  withoutIds: string[];
  /** The ways and relations with a line that no route names. */
  unclaimed: string[];
}

/** Gives each route the line of its OpenStreetMap ids, and tells what became of every route. */
export function importOsmTracks(ctx: Context, exported: Shape[]): OsmImport {
  const shapes = shapesById(exported);
  const result: OsmImport = { matched: [], notInExport: [], withoutIds: [], unclaimed: [] };
  const claimed = new Set<Segment>();

  for (const { id: routeId, facts } of ctx.db.select().from(routes).orderBy(routes.id).all()) {
    const { lines, missing } = gatherLines(facts.osm, shapes);
    const isWhole = missing.length === 0;

    if (lines.length === 0) {
      result[isWhole ? 'withoutIds' : 'notInExport'].push(routeId);
      continue;
    }

    const outcome = offerLine(ctx, routeId, joinWays(lines, facts), isWhole);

    result.matched.push({ routeId, missing, ...outcome });
    for (const line of lines) claimed.add(line);
  }

  for (const { id, lines } of shapes.values()) {
    if (lines.some((line) => !claimed.has(line))) result.unclaimed.push(id);
  }

  return result;
}
