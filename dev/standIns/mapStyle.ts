import type { Layer } from '@cengia/mobile/src/lib/map/layer';
import { type Overlay, overlaysFor } from '@cengia/mobile/src/lib/map/overlays';
import type { MapViewProps } from '@cengia/mobile/src/lib/services/map';
import { fonts, palettes } from '@cengia/mobile/src/theme/tokens';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { BASEMAP_SOURCES, basemapLayers } from './mapBasemap';

export interface Scene extends MapViewProps {
  theme: keyof typeof palettes;
}

// With no glyph server, MapLibre writes in the fonts that the page has loaded.
const FONTS = { figures: [fonts.figure], words: [fonts.strong] };

const PAINT_PROPERTY = /^circle-|-(color|dasharray|opacity|translate|width)$/;

/** React Native's Mapbox takes one camel-cased style, where a style sheet has paint and layout. */
function toLayer({ style, ...layer }: Layer, source: string): LayerSpecification {
  const properties = Object.entries(style).map(
    ([name, value]) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), value] as const,
  );

  const paint = Object.fromEntries(properties.filter(([name]) => PAINT_PROPERTY.test(name)));
  const layout = Object.fromEntries(properties.filter(([name]) => !(name in paint)));

  return { ...layer, source, paint, layout } as LayerSpecification;
}

function toSource({ data, clusters }: Overlay): SourceSpecification {
  if (!clusters) return { type: 'geojson', data };

  const {
    radius: clusterRadius,
    maxZoom: clusterMaxZoom,
    properties: clusterProperties,
  } = clusters;

  return { type: 'geojson', data, cluster: true, clusterRadius, clusterMaxZoom, clusterProperties };
}

/** The preview's basemap, under the same overlays that phones draw. */
export function styleFor(scene: Scene): StyleSpecification {
  const overlays = overlaysFor(scene, palettes[scene.theme], FONTS);

  return {
    version: 8,
    sources: {
      ...BASEMAP_SOURCES,
      ...Object.fromEntries(overlays.map((overlay) => [overlay.id, toSource(overlay)])),
    },
    layers: [
      ...basemapLayers(scene.theme),
      ...overlays.flatMap(({ id, layers }) => layers.map((layer) => toLayer(layer, id))),
    ],
  };
}
