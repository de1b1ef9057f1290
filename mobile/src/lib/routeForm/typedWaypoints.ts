import { type Waypoint, waypointsOf } from '@cengia/core/guide';
import { NOTHING_RECORDED, type Route } from '@cengia/core/routes';

import { readInEurope } from './fields';
import type { RouteFormValues } from './values';

/** A route's places as the form has them so far. */
export function typedWaypoints(values: RouteFormValues, route?: Route): Waypoint[] {
  const [position, parking, exit] = [values.position, values.parking, values.exit].map((text) =>
    readInEurope(text ?? ''),
  );

  const start = position ?? route;
  if (!start) return [];

  return waypointsOf({
    ...NOTHING_RECORDED,
    ...route,
    ...start,
    startKnown: values.startKnown,
    parkingLat: parking?.lat ?? null,
    parkingLng: parking?.lng ?? null,
    exitLat: exit?.lat ?? null,
    exitLng: exit?.lng ?? null,
  });
}
