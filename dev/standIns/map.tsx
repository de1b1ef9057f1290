import type { MapViewProps } from '@cengia/mobile/src/lib/services/map';
import type { ReactNode } from 'react';

export function MapView(_props: MapViewProps): ReactNode {
  return null;
}
