import { lengthOf, type Segment, TrackFault } from '@cengia/core/tracks';

import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { type Attachment, attachTrack, findTrack } from '../queries';

type Outcome = Attachment | { outcome: 'kept' | 'refused'; reason: string };

export type RouteImport = Outcome & { routeId: string; missing?: string[] };

function reasonToKeep(stored: ReturnType<typeof findTrack>, part: Segment[] | null): string | null {
  if (stored?.source === 'gpx') return 'it has a track from a GPX file';

  const isShorter = stored && part && lengthOf(part) < lengthOf(stored.track.segments);

  return isShorter ? 'it has a longer track than this part' : null;
}

/** Attaches a line of OpenStreetMap's, unless the route has a better one. */
export function offerLine(
  ctx: Context,
  routeId: string,
  segments: Segment[],
  isWhole: boolean,
): Outcome {
  // A transaction for each route, so that a running server never waits long to write.
  return inTransaction(ctx.db, (): Outcome => {
    const reason = reasonToKeep(findTrack(ctx, routeId), isWhole ? null : segments);
    if (reason) return { outcome: 'kept', reason };

    try {
      return attachTrack(ctx, { routeId, source: 'osm', track: { segments, creditsOsm: true } });
    } catch (error) {
      if (error instanceof TrackFault) return { outcome: 'refused', reason: error.message };
      throw error;
    }
  });
}
