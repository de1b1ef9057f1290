import { lengthOf, type Segment, TrackFault } from '@cengia/core/tracks';

import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { routes } from '../../../tables/routes';
import { type Attachment, attachTrack, findTrack } from '../queries';
import { joinWays } from './joinWays';
import { gatherLines, type Shape, shapesById } from './shapes';

type Outcome = Attachment | { outcome: 'kept' | 'refused'; reason: string };

export type RouteImport = Outcome & { routeId: string; missing: string[] };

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

function reasonToKeep(stored: ReturnType<typeof findTrack>, part: Segment[] | null): string | null {
  if (stored?.source === 'gpx') return 'it has a track from a GPX file';

  const isShorter = stored && part && lengthOf(part) < lengthOf(stored.track.segments);

  return isShorter ? 'it has a longer track than this part' : null;
}

function offerLine(ctx: Context, routeId: string, segments: Segment[], isWhole: boolean): Outcome {
  const reason = reasonToKeep(findTrack(ctx, routeId), isWhole ? null : segments);
  if (reason) return { outcome: 'kept', reason };

  try {
    return attachTrack(ctx, { routeId, source: 'osm', track: { segments, creditsOsm: true } });
  } catch (error) {
    if (error instanceof TrackFault) return { outcome: 'refused', reason: error.message };
    throw error;
  }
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

    // A transaction for each route, so that a running server never waits long to write.
    const segments = joinWays(lines, facts);
    const outcome = inTransaction(ctx.db, () => offerLine(ctx, routeId, segments, isWhole));

    result.matched.push({ routeId, missing, ...outcome });
    for (const line of lines) claimed.add(line);
  }

  for (const { id, lines } of shapes.values()) {
    if (lines.some((line) => !claimed.has(line))) result.unclaimed.push(id);
  }

  return result;
}
