import { stretchesOf, waypointsOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import { useTranslation } from 'react-i18next';

import { useTrack } from '@/src/hooks/routes/useTrack';
import { pinsFor } from '@/src/lib/map/pins';
import type { MapLine, MapPin } from '@/src/lib/services/map';

/** A route's places, and its line once that is on the phone. Nothing else joins the pins. */
export function useRouteDrawing(route: Route): { pins: MapPin[]; lines: MapLine[] } {
  const { t } = useTranslation();
  const { data: track } = useTrack(route);

  const waypoints = waypointsOf(route);
  const segments = route.gpxUrl && track ? track.segments : [];

  return {
    pins: pinsFor(t, waypoints),
    lines: segments.flatMap((segment) => stretchesOf(segment, waypoints)),
  };
}
