import type { ComponentType } from 'react';

import type { MapViewProps } from '../services/map';

export function createMapView(_token: string | undefined): ComponentType<MapViewProps> {
  return function Unbuilt() {
    return null;
  };
}
