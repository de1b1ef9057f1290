import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../../mobile/src/lib/services/map';

/** Draws nothing. A test reads its props, and fires `choose`, `ready` or `unavailable` on it. */
export function FakeMapView(props: MapViewProps): ReactNode {
  return <View testID="map" {...props} />;
}
