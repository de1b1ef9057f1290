import { ALT_NAMES_MAX, type FactChanges } from '@cengia/core/routes';
import { eq, or } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { onRestore } from '../../records/withdrawals';
import { routes } from '../../tables/routes';
import { changeRoute, requireUnmerged } from '../routes/editing';
import { outdateFigures } from '../routes/figures';
import { currentRouteId, requireRoute, type RouteRow, updateRoute } from '../routes/queries';
import { reachesRoute } from '../tracks/nearness';
import { attachTrack, findTrack } from '../tracks/queries';
import { finishMerges } from './following';

/** The duplicate's name, so that search still finds it, and a closure that only it records. */
function inheritedFacts({ facts: duplicate }: RouteRow, { facts: kept }: RouteRow): FactChanges {
  const isKnownAs = [kept.name, ...kept.altNames].includes(duplicate.name);
  const takesName = !isKnownAs && kept.altNames.length < ALT_NAMES_MAX;

  return {
    ...(takesName && { altNames: [...kept.altNames, duplicate.name] }),
    ...(duplicate.closure && !kept.closure && { closure: duplicate.closure }),
  };
}

function join(ctx: Context, editorId: string | null, duplicateId: string, keptId: string): void {
  const [duplicate, kept] = [requireRoute(ctx, duplicateId), requireRoute(ctx, keptId)];

  // Those that went into the duplicate earlier go on with it.
  const isGoing = or(eq(routes.id, duplicateId), eq(routes.mergedInto, duplicateId));
  for (const { id } of ctx.db.select({ id: routes.id }).from(routes).where(isGoing).all()) {
    updateRoute(ctx, id, { retired: true, mergedInto: kept.id, isMerging: true });
  }
  outdateFigures(ctx);

  changeRoute(
    ctx,
    { editorId, kind: 'merge', duplicateId },
    kept.id,
    inheritedFacts(duplicate, kept),
  );

  const track = kept.gpxPath ? undefined : findTrack(ctx, duplicateId);
  if (track && reachesRoute(track.track.segments, kept.facts)) {
    attachTrack(ctx, { ...track, routeId: kept.id }, { allowFar: true });
  }
}

// What was withdrawn afterwards names the route that stayed, so the records must be there first.
const mergeOnRestore = onRestore('route merged', (ctx, duplicateId: string, keptId: string) => {
  join(ctx, null, duplicateId, keptId);
  Array.from(finishMerges(ctx));
});

/** From now on the two count as one route. `finishMerges` then moves members' records. */
export function mergeRoute(
  ctx: Context,
  editorId: string,
  duplicateId: string,
  into: string,
): void {
  const kept = requireRoute(ctx, currentRouteId(ctx, into));
  if (requireRoute(ctx, duplicateId).mergedInto === kept.id) return;

  requireUnmerged(ctx, duplicateId);
  if (kept.id === duplicateId || kept.retired) {
    throw new Refusal(
      422,
      'merge_target',
      'A route can only be merged into another that is listed',
    );
  }

  mergeOnRestore(ctx, duplicateId, kept.id);
  join(ctx, editorId, duplicateId, kept.id);
}
