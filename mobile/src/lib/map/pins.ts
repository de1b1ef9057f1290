import type { Waypoint } from '@cengia/core/guide';
import type { TFunction } from 'i18next';

import type { MapPin } from '@/src/lib/services/map';

export function pinsFor(t: TFunction, waypoints: Waypoint[]): MapPin[] {
  return waypoints.map(({ kind, name, lat, lng }) => ({
    kind,
    lat,
    lng,
    // Both stations of a lift have its name.
    label: name && kind !== 'lift_top' ? name : t(`pinMap.pin.${kind}`),
  }));
}
