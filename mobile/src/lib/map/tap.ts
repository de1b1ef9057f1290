import { metresBetween, type Spot } from '@cengia/core/distance';
import type { Feature } from 'geojson';

import type { Bounds } from '@/src/lib/services/map';

import { boundsAround } from './framing';

/** Routes that start this close to their cluster's middle are offered together. */
const ONE_SPOT_METRES = 75;

/** What a map library must be able to do to answer a tap. */
export interface TappedMap {
  markersIn: (cluster: Feature, count: number) => Promise<Feature[]>;
  centreOn: (spot: Spot) => void;
  fit: (bounds: Bounds) => void;
  choose: (routeIds: string[]) => void;
}

function placed(features: Feature[]): (Spot & { feature: Feature })[] {
  return features.flatMap((feature) => {
    const [lng, lat] = feature.geometry.type === 'Point' ? feature.geometry.coordinates : [];

    return lng === undefined || lat === undefined ? [] : [{ lat, lng, feature }];
  });
}

async function markersOf(map: TappedMap, feature: Feature): Promise<Feature[]> {
  const count: unknown = feature.properties?.point_count;
  if (typeof count !== 'number') return [feature];

  // It fails if a filter has made the clusters anew since this one was drawn.
  return map.markersIn(feature, count).catch(() => []);
}

/** Zooms to the routes of a cluster, or chooses the routes that start under the finger. */
export async function answerTap(map: TappedMap, touched: Feature[], finger: Spot): Promise<void> {
  // A finger can cover several features. It means the one nearest to its middle.
  const [target] = placed(touched).sort(
    (a, b) => metresBetween(finger, a) - metresBetween(finger, b),
  );
  if (!target) return map.choose([]);

  const markers = placed(await markersOf(map, target.feature));

  if (markers.every((marker) => metresBetween(target, marker) <= ONE_SPOT_METRES)) {
    map.centreOn({ lat: target.lat, lng: target.lng });
    map.choose(markers.map(({ feature }) => String(feature.properties?.routeId)));
  } else {
    map.fit(boundsAround(markers, 0));
    map.choose([]);
  }
}
