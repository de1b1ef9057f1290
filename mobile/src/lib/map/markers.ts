import { recentHazards } from '@cengia/core/conditions';
import type { Spot } from '@cengia/core/distance';
import { type GradeScale, onScale } from '@cengia/core/grades';
import { isClosedOn, type Route } from '@cengia/core/routes';
import type { Point } from 'geojson';

import type { Markers } from '@/src/lib/services/map';

/** Nearly every larger cluster holds some closure, so a mark on those would say nothing. */
export const WARNS_UP_TO = 9;

export function pointAt({ lat, lng }: Spot): Point {
  return { type: 'Point', coordinates: [lng, lat] };
}

export function markersFor(
  routes: readonly Route[],
  today: string,
  timesClimbed: ReadonlyMap<string, number>,
  scale: GradeScale | null = null,
): Markers {
  return {
    type: 'FeatureCollection',
    features: routes.map((route) => ({
      type: 'Feature',
      geometry: pointAt(route),
      properties: {
        routeId: route.id,
        // A disc has room only for K.
        name: scale ? `${route.name} (${onScale(route, scale)})` : route.name,
        grade: route.difficulty,
        closed: isClosedOn(route.closure, today),
        hazard: recentHazards(route.hazards ?? [], today).length > 0,
        climbed: timesClimbed.has(route.id),
      },
    })),
  };
}
