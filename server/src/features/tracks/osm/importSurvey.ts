import { lengthOf, type Segment } from '@cengia/core/tracks';

import type { Context } from '../../../context';
import { routes } from '../../../tables/routes';
import { offerLine, type RouteImport } from './offerLine';

export interface SurveyImport {
  matched: RouteImport[];
  /** The routes for which the survey found no line. */
  withoutLine: string[];
  /** The ids that no route has, as when the survey is from another release. */
  unclaimed: string[];
}

/** Gives each route the line that the survey wrote under its id. */
export function importSurveyTracks(ctx: Context, lines: Map<string, Segment[]>): SurveyImport {
  const rows = ctx.db.select().from(routes).orderBy(routes.id).all();
  const ids = new Set(rows.map((row) => row.id));

  const matched = rows.flatMap(({ id: routeId, facts }) => {
    const segments = lines.get(routeId);
    if (!segments) return [];

    const isWhole = lengthOf(segments) >= (facts.lengthM ?? 0) / 2;

    return { routeId, ...offerLine(ctx, routeId, segments, isWhole) };
  });

  return {
    matched,
    withoutLine: [...ids].filter((id) => !lines.has(id)),
    unclaimed: [...lines.keys()].filter((id) => !ids.has(id)),
  };
}
