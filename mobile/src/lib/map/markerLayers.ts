import { GRADES } from '@cengia/core/routes';

import { gradeColours, type Palette, palettes } from '@/src/theme/tokens';

import type { Expression, Layer, MapFonts } from './layer';
import { WARNS_UP_TO } from './markers';

const IS_CLUSTER: Expression = ['has', 'point_count'];
const IS_ROUTE: Expression = ['!', IS_CLUSTER];
const ROUTE_WARNS: Expression = [
  'any',
  ['==', ['get', 'closed'], true],
  ['==', ['get', 'hazard'], true],
];

const SMALL_CLUSTER_WARNS: Expression = [
  'all',
  ['==', ['get', 'warns'], true],
  ['<=', ['get', 'point_count'], WARNS_UP_TO],
];
const WARNS: Expression = ['any', ROUTE_WARNS, SMALL_CLUSTER_WARNS];

/** A cluster warns if any of its routes does. React Native's Mapbox asks for this long form. */
export const CLUSTER_PROPERTIES = {
  warns: [['any', ['accumulated'], ['get', 'warns']], ROUTE_WARNS],
};

const NAMES_FROM_ZOOM = 10;
const AT_THE_SHOULDER: [number, number] = [12, -12];

/** Light by night too, or the darkest grade would sink into the map. */
const RIM = palettes.light.inverse;

function gradeColour(part: 'fill' | 'text'): Expression {
  const pairs = GRADES.flatMap((grade) => [grade, gradeColours[grade][part]]);

  return ['match', ['get', 'grade'], ...pairs, gradeColours[1][part]];
}

/** Clusters with their counts, and routes with their grade, name and warning. */
export function markerLayers(palette: Palette, fonts: MapFonts): Layer[] {
  const figure = { textFont: fonts.figures, textSize: 12, textAllowOverlap: true };

  return [
    {
      id: 'route-names',
      type: 'symbol',
      filter: IS_ROUTE,
      style: {
        textField: ['step', ['zoom'], '', NAMES_FROM_ZOOM, ['get', 'name']],
        textFont: fonts.words,
        textSize: 12,
        textAnchor: 'top',
        textOffset: [0, 1.6],
        textColor: palette.ink,
        textHaloColor: palette.paper,
        textHaloWidth: 1.4,
      },
    },
    {
      id: 'cluster-discs',
      type: 'circle',
      filter: IS_CLUSTER,
      style: {
        circleRadius: ['step', ['get', 'point_count'], 13, 10, 16, 100, 19],
        circleColor: palettes.light.ink,
        circleStrokeColor: RIM,
        circleStrokeWidth: 1.5,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      filter: IS_CLUSTER,
      style: { ...figure, textField: ['to-string', ['get', 'point_count']], textColor: RIM },
    },
    {
      id: 'route-discs',
      type: 'circle',
      filter: IS_ROUTE,
      style: {
        circleRadius: 13,
        circleColor: gradeColour('fill'),
        circleStrokeColor: ['case', ['get', 'climbed'], palette.sky, RIM],
        circleStrokeWidth: ['case', ['get', 'climbed'], 3, 1.5],
      },
    },
    {
      id: 'route-grades',
      type: 'symbol',
      filter: IS_ROUTE,
      style: {
        ...figure,
        textField: ['concat', 'K', ['to-string', ['get', 'grade']]],
        textColor: gradeColour('text'),
      },
    },
    {
      id: 'warning-discs',
      type: 'circle',
      filter: WARNS,
      style: {
        circleRadius: 7,
        circleTranslate: AT_THE_SHOULDER,
        circleColor: palette.alarm,
        circleStrokeColor: RIM,
        circleStrokeWidth: 1.5,
      },
    },
    {
      id: 'warning-marks',
      type: 'symbol',
      filter: WARNS,
      style: {
        ...figure,
        textField: '!',
        textTranslate: AT_THE_SHOULDER,
        textColor: palette.inverse,
      },
    },
  ];
}
