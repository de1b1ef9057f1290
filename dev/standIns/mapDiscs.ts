import type { Map as MapLibre, MapGeoJSONFeature, PointLike } from 'maplibre-gl';

const DISC_LAYERS = { layers: ['cluster-discs', 'route-discs'] };

/** The markers and clusters that are drawn in a box of the screen. */
export function discsIn(map: MapLibre, box: [PointLike, PointLike]): MapGeoJSONFeature[] {
  return map.queryRenderedFeatures(box, DISC_LAYERS);
}

function nameTag(map: MapLibre, { geometry, properties }: MapGeoJSONFeature): HTMLElement[] {
  if (geometry.type !== 'Point') return [];

  const { x, y } = map.project(geometry.coordinates as [number, number]);
  const { cluster, point_count: count, name, grade, closed, hazard, warns } = properties;
  const tag = document.createElement('span');

  tag.role = 'img';
  tag.ariaLabel = cluster ? `${count} routes` : `K${grade} ${name}${closed ? ', closed' : ''}`;
  if (hazard ?? warns) tag.ariaDescription = 'Warning';
  tag.style.cssText = `position: absolute; left: ${x}px; top: ${y}px; width: 1px; height: 1px`;

  return [tag];
}

/** A canvas tells a screen reader or a test nothing, so an unseen element names each disc on it. */
export function nameDiscs(map: MapLibre): void {
  const tags = document.createElement('div');

  tags.role = 'group';
  tags.ariaLabel = 'Markers';
  tags.style.pointerEvents = 'none';
  map.getContainer().append(tags);

  map.on('movestart', () => tags.replaceChildren());
  map.on('idle', () => {
    const discs = map.queryRenderedFeatures(DISC_LAYERS);

    tags.replaceChildren(...discs.flatMap((disc) => nameTag(map, disc)));
  });
}
