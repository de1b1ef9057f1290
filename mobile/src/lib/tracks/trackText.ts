import type { Route } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';

import type { Runtime } from '../runtime';

/** A route's GPX file. Whatever draws or exports a track gets it here. */
export function fetchTrackText({ call }: Runtime, route: Route): Promise<string> {
  return call(trackApi.download, { params: { id: route.id } });
}
