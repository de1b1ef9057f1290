import type { Route } from '@cengia/core/routes';
import {
  closestApproach,
  GPX_MIME_TYPE,
  GpxReader,
  type LeftOut,
  trackApi,
} from '@cengia/core/tracks';

import type { CallApi } from '@/src/lib/api/client';
import { ApiError } from '@/src/lib/api/errors';

const UPLOAD_TIMEOUT_MS = 180_000;

/** The server's refusal of a line that belongs elsewhere, with the figure that says so. */
export class TrackTooFar extends Error {
  constructor(readonly distanceM: number) {
    super('The track lies too far from the route');
  }
}

/** Makes a GPX file's text the route's track. */
export async function uploadTrack(call: CallApi, route: Route, body: string): Promise<LeftOut> {
  const options = { headers: { 'Content-Type': GPX_MIME_TYPE }, timeout: UPLOAD_TIMEOUT_MS };

  try {
    return (await call(trackApi.attach, { params: { id: route.id }, body }, options)).leftOut;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'track_too_far')) throw error;

    // The server gives the distance only inside an English sentence.
    throw new TrackTooFar(closestApproach(new GpxReader().write(body).finish().segments, route));
  }
}
