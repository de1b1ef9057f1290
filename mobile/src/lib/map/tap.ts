import { metresBetween, type Spot } from '@cengia/core/search';
import type { Feature } from 'geojson';

/** Routes that are still one cluster at this zoom start within about 150 m: on one spot. */
const ONE_SPOT_ZOOM = 14;

/** At just the zoom where a cluster splits, its parts still touch. */
const PAST_THE_SPLIT = 0.6;
const ZOOM_STEP = 2;

/** What a map library must be able to do to answer a tap. */
export interface TappedMap {
  zoom: () => Promise<number>;
  zoomThatSplits: (cluster: Feature) => Promise<number>;
  markersIn: (cluster: Feature, count: number) => Promise<Feature[]>;
  glideTo: (centre: Spot, zoom?: number) => void;
  choose: (routeIds: string[]) => void;
}

/** A finger can cover several features. It means the one nearest to its middle. */
function nearest(features: Feature[], finger: Spot): { feature: Feature; spot: Spot } | undefined {
  const placed = features.flatMap((feature) => {
    const [lng, lat] = feature.geometry.type === 'Point' ? feature.geometry.coordinates : [];

    return lng === undefined || lat === undefined ? [] : [{ feature, spot: { lat, lng } }];
  });

  return placed.sort((a, b) => metresBetween(finger, a.spot) - metresBetween(finger, b.spot))[0];
}

/** Zooms into a cluster, or chooses the routes under the finger. */
export async function answerTap(map: TappedMap, touched: Feature[], finger: Spot): Promise<void> {
  const target = nearest(touched, finger);
  if (!target) return map.choose([]);

  const { feature, spot } = target;

  function offer(markers: Feature[]): void {
    map.glideTo(spot);
    map.choose(markers.map(({ properties }) => String(properties?.routeId)));
  }

  const count = Number(feature.properties?.point_count ?? 1);
  if (count === 1) return offer([feature]);

  try {
    const zoom = await map.zoomThatSplits(feature);

    if (zoom > ONE_SPOT_ZOOM) offer(await map.markersIn(feature, count));
    else map.glideTo(spot, zoom + PAST_THE_SPLIT);
  } catch {
    // The clusters were made anew after this one was drawn.
    map.glideTo(spot, (await map.zoom()) + ZOOM_STEP);
  }
}
