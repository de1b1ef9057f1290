import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ComponentType } from 'react';

import { NoMap } from '@/src/lib/map/NoMap';
import type { MapViewProps } from '@/src/lib/services/map';

import { MapboxView } from './mapboxView';

/** In this order: to reach the telemetry switch, Android builds a map, which needs the token. */
async function startMapbox(token: string): Promise<void> {
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

/** A build with no token never mounts a map. */
export function createMapView(token: string | undefined): ComponentType<MapViewProps> {
  if (!token) return NoMap;

  void startMapbox(token);

  return MapboxView;
}
