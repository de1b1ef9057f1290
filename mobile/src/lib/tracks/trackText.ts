import type { Route } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';

import type { CallApi } from '@/src/lib/api/client';
import type { PackStore } from '@/src/lib/packs/store';

export interface TrackText {
  text: string;
  /** The route has a newer track than this saved one, and it is out of reach. */
  outdated: boolean;
}

export function downloadTrackText(call: CallApi, route: Route): Promise<string> {
  return call(trackApi.download, { params: { id: route.id } });
}

/** A route's GPX file, from a pack if one has it. Whatever draws or exports a track gets it here. */
export async function fetchTrackText(
  call: CallApi,
  store: PackStore,
  route: Route,
): Promise<TrackText> {
  const saved = await store.readPart(route.id, 'track');
  if (saved?.edition === route.gpxUrl) return { text: saved.content, outdated: false };

  try {
    return { text: await downloadTrackText(call, route), outdated: false };
  } catch (error) {
    if (!saved) throw error;

    return { text: saved.content, outdated: true };
  }
}
