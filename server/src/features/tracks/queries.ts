import { hash } from 'node:crypto';

import { type Segment, type Track, trackApi } from '@cengia/core/tracks';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { withdrawal } from '../../records/withdrawals';
import { routes } from '../../tables/routes';
import { tracks } from '../../tables/tracks';
import { nextUpdatedAt, requireRoute } from '../routes/queries';
import { checkNearRoute } from './nearness';
import { thin } from './thin';

type TrackRow = typeof tracks.$inferSelect;

export const findTrack = finderBy(tracks, tracks.routeId);

/** The path names the line by its hash, so that a phone can tell when its copy is out of date. */
function gpxPathOf(routeId: string, track: Track): string {
  const version = hash('sha256', JSON.stringify(track)).slice(0, 12);

  return `${trackApi.download.path.replace(':id', encodeURIComponent(routeId))}?v=${version}`;
}

function setGpxPath(ctx: Context, routeId: string, gpxPath: string | null): void {
  const updatedAt = nextUpdatedAt(ctx);

  ctx.db.update(routes).set({ gpxPath, updatedAt }).where(eq(routes.id, routeId)).run();
}

const storeTrack = withdrawal('track attached', (ctx, { routeId, source, track }: TrackRow) => {
  const gpxPath = gpxPathOf(routeId, track);
  if (gpxPath !== requireRoute(ctx, routeId).gpxPath) setGpxPath(ctx, routeId, gpxPath);

  ctx.db
    .insert(tracks)
    .values({ routeId, source, track })
    .onConflictDoUpdate({ target: tracks.routeId, set: { source, track } })
    .run();
});

export interface Attachment {
  outcome: 'added' | 'replaced' | 'unchanged';
  /** The line as it is stored. */
  segments: Segment[];
}

/** Makes a line the route's track, or throws a `TrackFault` before anything has changed. */
export function attachTrack(
  ctx: Context,
  { routeId, source, track: offered }: TrackRow,
  { allowFar = false } = {},
): Attachment {
  const route = requireRoute(ctx, routeId);
  if (!allowFar) checkNearRoute(offered.segments, route.facts);

  const segments = thin(offered.segments);
  const track = { segments, creditsOsm: offered.creditsOsm };
  const isSame = gpxPathOf(routeId, track) === route.gpxPath;

  if (!isSame || findTrack(ctx, routeId)?.source !== source) {
    storeTrack(ctx, { routeId, source, track });
  }
  if (isSame) return { outcome: 'unchanged', segments };

  return { outcome: route.gpxPath ? 'replaced' : 'added', segments };
}

export const removeTrack = withdrawal('track removed', (ctx, routeId: string) => {
  if (requireRoute(ctx, routeId).gpxPath === null) return;

  ctx.db.delete(tracks).where(eq(tracks.routeId, routeId)).run();
  setGpxPath(ctx, routeId, null);
});
