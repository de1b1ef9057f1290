import type { FeatureCollection, Geometry } from 'geojson';

import type { MapLine, MapPin, MapViewProps } from '@/src/lib/services/map';
import type { Palette } from '@/src/theme/tokens';

import { ZOOM_LIMITS } from './framing';
import type { Layer, MapFonts } from './layer';
import { lineLooks } from './lineLooks';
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

function line(id: string, lineColor: string, lineWidth: number, lineDasharray?: number[]): Layer {
  const pen = { lineColor, lineWidth, lineCap: 'round', lineJoin: 'round' } as const;

  return { id, type: 'line', style: lineDasharray ? { ...pen, lineDasharray } : pen };
}

function disc(id: string, circleColor: string, circleRadius: number, circleOpacity = 1): Layer {
  return { id, type: 'circle', style: { circleColor, circleRadius, circleOpacity } };
}

function lineOverlays(lines: readonly MapLine[], palette: Palette): Overlay[] {
  return Object.entries(lineLooks(palette)).map(([id, { colour, width, casing, dashes }]) => ({
    id,
    data: {
      type: 'FeatureCollection',
      features: lines
        .filter(({ kind, points }) => kind === id && points.length > 1)
        .map(({ points }) => ({
          type: 'Feature',
          geometry: { type: 'LineString', coordinates: points.map(({ lng, lat }) => [lng, lat]) },
          properties: {},
        })),
    },
    layers: [line(`${id}-casing`, palette.card, casing), line(`${id}-line`, colour, width, dashes)],
  }));
}

/** Only the names. A pin's sign is a view that the map carries along. */
function pinNames(
  pins: readonly Omit<MapPin, 'kind'>[],
  palette: Palette,
  fonts: MapFonts,
): Overlay {
  const names: Layer = {
    id: 'pin-names',
    type: 'symbol',
    style: {
      textField: ['get', 'label'],
      textFont: fonts.words,
      textSize: 12,
      // Android takes any array that begins with text for an expression.
      textVariableAnchor: ['literal', ['left', 'right', 'top', 'bottom']],
      textRadialOffset: 1.4,
      textJustify: 'auto',
      textColor: palette.ink,
      textHaloColor: palette.paper,
      textHaloWidth: 1.4,
    },
  };

  const features = pins.map((pin) => ({
    type: 'Feature' as const,
    geometry: pointAt(pin),
    properties: { label: pin.label },
  }));

  return { id: 'pins', data: { type: 'FeatureCollection', features }, layers: [names] };
}

/** All that the app draws on a map, lowest first. Empty ones stay, which keeps that order. */
export function overlaysFor(
  { lines = [], pins = [], place, position, chosen, markers }: MapViewProps,
  palette: Palette,
  fonts: MapFonts,
): Overlay[] {
  return [
    ...lineOverlays(lines, palette),
    pinNames(place ? [place, ...pins] : pins, palette, fonts),
    {
      id: 'place',
      data: place ? pointAt(place) : NOTHING,
      layers: [disc('place-ring', palette.pine, 8), disc('place-dot', palette.card, 3.5)],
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
