import type { FeatureCollection, Geometry } from 'geojson';

import type { MapViewProps } from '@/src/lib/services/map';
import type { Palette } from '@/src/theme/tokens';

import { ZOOM_LIMITS } from './framing';
import type { Layer, MapFonts } from './layer';
import { CLUSTER_PROPERTIES, markerLayers } from './markerLayers';
import { pointAt } from './markers';

export const MARKERS_ID = 'routes';

const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Some GeoJSON, and how it is drawn. */
export interface Overlay {
  id: string;
  data: FeatureCollection | Geometry;
  clusters?: { radius: number; maxZoom: number; properties: object };
  layers: Layer[];
}

function line(id: string, lineColor: string, lineWidth: number): Layer {
  return { id, type: 'line', style: { lineColor, lineWidth, lineCap: 'round', lineJoin: 'round' } };
}

function disc(id: string, circleColor: string, circleRadius: number, circleOpacity = 1): Layer {
  return { id, type: 'circle', style: { circleColor, circleRadius, circleOpacity } };
}

/** All that the app draws on a map, lowest first. Empty ones stay, which keeps that order. */
export function overlaysFor(
  { track, position, chosen, markers }: MapViewProps,
  palette: Palette,
  fonts: MapFonts,
): Overlay[] {
  return [
    {
      id: 'track',
      data: track ?? NOTHING,
      layers: [line('track-casing', palette.card, 7), line('track-line', palette.pine, 3.5)],
    },
    {
      id: 'position',
      data: position ? pointAt(position) : NOTHING,
      layers: [
        disc('position-glow', palette.sky, 20, 0.2),
        disc('position-rim', palette.inverse, 8.5),
        disc('position-dot', palette.sky, 6),
      ],
    },
    {
      id: 'chosen',
      data: chosen ? pointAt(chosen) : NOTHING,
      layers: [disc('chosen-glow', palette.pine, 26, 0.25), disc('chosen-ring', palette.pine, 18)],
    },
    {
      id: MARKERS_ID,
      data: markers ?? NOTHING,
      // To the last zoom, so that a marker never hides another on the same spot.
      clusters: { radius: 42, maxZoom: ZOOM_LIMITS.max, properties: CLUSTER_PROPERTIES },
      layers: markerLayers(palette, fonts),
    },
  ];
}
