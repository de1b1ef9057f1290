import { fonts, palettes } from '@cengia/mobile/src/theme/tokens';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

export const BASEMAP_CREDITS =
  '© OpenStreetMap contributors · GeoNames · Natural Earth · Relief is illustrative';

const FILES = [
  'borders',
  'contours',
  'region-labels',
  'region-lines',
  'rivers',
  'seas',
  'towns',
  'water',
];

/** Fewer points to draw, for machines that have no graphics card. */
const COARSE = { tolerance: 0.8, buffer: 16 };

export const BASEMAP_SOURCES: Record<string, SourceSpecification> = {
  ...Object.fromEntries(
    FILES.map((name) => [name, { type: 'geojson', data: `/basemap/${name}.json`, ...COARSE }]),
  ),
  relief: {
    type: 'image',
    url: '/basemap/relief.webp',
    coordinates: [
      [1, 51],
      [23, 51],
      [23, 34],
      [1, 34],
    ],
  },
};

const INKS = {
  light: { contour: '#A47C50', border: '#6B5443', water: '#C3D3CE', shore: '#6A8A90' },
  dark: { contour: '#9A7C58', border: '#B8A48C', water: '#161E21', shore: '#56727A' },
};

/** The relief is one picture, painted for daylight. By night it is dimmed and turned towards umber. */
const RELIEF = {
  light: {},
  dark: { 'raster-brightness-max': 0.21, 'raster-saturation': 0.4, 'raster-hue-rotate': -14 },
};

const POPULATION: ExpressionSpecification = ['get', 'p'];

/** Eases from one value with all of Italy in view to another with one valley. */
function byZoom(far: number, near: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 4, far, 10, near];
}

function lines(source: string, paint: LineLayerSpecification['paint']): LineLayerSpecification {
  return { id: `${source}-lines`, type: 'line', source, paint };
}

export function basemapLayers(theme: keyof typeof palettes): LayerSpecification[] {
  const { paper, card, ink } = palettes[theme];
  const { contour, border, water, shore } = INKS[theme];

  function labels(
    source: string,
    colour: string,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification {
    const halo = source === 'seas' ? water : paper;

    return {
      id: source,
      type: 'symbol',
      source,
      layout: { 'text-field': ['get', 'name'], 'text-font': [fonts.words], ...layout },
      paint: { 'text-color': colour, 'text-halo-color': halo, 'text-halo-width': 1.2 },
    };
  }

  return [
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': theme === 'light' ? paper : card },
    },
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      paint: {
        'raster-fade-duration': 0,
        'raster-opacity': ['interpolate', ['linear'], ['zoom'], 7, 1, 10, 0.55],
        ...RELIEF[theme],
      },
    },
    lines('contours', {
      'line-color': contour,
      'line-opacity': byZoom(0.12, 0.5),
      'line-width': byZoom(0.35, 1),
    }),
    lines('borders', {
      'line-color': border,
      'line-width': byZoom(0.6, 1.4),
      'line-dasharray': [5, 2, 1, 2],
    }),
    lines('region-lines', {
      'line-color': border,
      'line-opacity': 0.5,
      'line-width': byZoom(0.4, 1),
      'line-dasharray': [3, 2],
    }),
    { ...lines('rivers', { 'line-color': shore, 'line-opacity': 0.5 }), maxzoom: 7 },
    { id: 'water', type: 'fill', source: 'water', paint: { 'fill-color': water } },
    lines('water', { 'line-color': shore, 'line-width': byZoom(0.35, 1) }),
    labels('seas', shore, { 'text-size': byZoom(10, 22), 'text-letter-spacing': 0.15 }),
    {
      ...labels('region-labels', border, {
        'text-size': byZoom(6, 15),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.25,
      }),
      minzoom: 5.6,
      maxzoom: 8.5,
    },
    {
      ...labels('towns', ink, {
        'text-field': ['get', 'n'],
        'text-size': ['step', POPULATION, 11, 30_000, 12, 300_000, 13],
        'symbol-sort-key': ['-', 0, POPULATION],
        'text-padding': 8,
        'text-max-width': 8,
      }),
      filter: [
        '>=',
        POPULATION,
        ['step', ['zoom'], 300_000, 5, 150_000, 6, 70_000, 7, 20_000, 8, 4000, 9, 0],
      ],
    },
  ];
}
