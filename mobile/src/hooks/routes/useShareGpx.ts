import { routeGpx } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import { GPX_MIME_TYPE, gpxFileName, type Track } from '@cengia/core/tracks';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/hooks/runtime/useServices';
import { sayNotShared } from '@/src/store/toasts';

const GPX_TYPE = { mimeType: GPX_MIME_TYPE, uti: 'com.topografix.gpx' };

/** Offers a route's waypoints to other apps, with its line if one is given. It needs no signal. */
export function useShareGpx(route: Route): (track?: Track) => Promise<void> {
  const { t } = useTranslation();
  const { share } = useServices();

  return (track) => {
    const name = gpxFileName(track ? route.name : `${route.name} waypoints`);
    const text = routeGpx(route, (kind) => t(`pinMap.pin.${kind}`), track);

    return share.file({ ...GPX_TYPE, name, text }).catch(sayNotShared);
  };
}
