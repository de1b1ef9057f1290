import type { Spot } from '@cengia/core/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Language } from '@/src/lib/i18n/text/define';
import type { Box } from '@/src/lib/map/lettering';
import { lineLooks } from '@/src/lib/map/lineLooks';
import { type Cluster, type Contents, layOut } from '@/src/lib/map/paper';
import { surroundingsOf } from '@/src/lib/map/surroundings';
import { metresPerPoint, type View as MapView } from '@/src/lib/map/view';
import type { Position } from '@/src/lib/services/locator';
import { usePalette } from '@/src/theme/usePalette';

import { Bearings, bearingsBox } from './Bearings';
import { InkLine } from './InkLine';
import { Lettering } from './Lettering';
import { PaperGround } from './PaperGround';
import { PinDisc } from './PinDisc';
import { RouteDisc } from './RouteDisc';

const DOT_RADIUS = 8;
const LEAST_GLOW = 16;

interface Props {
  view: MapView;
  /** Any spot that stays the same while the view moves. */
  anchor: Spot;
  contents: Contents & { position?: Position | null };
  /** Where buttons float over it. */
  reserved: Box[];
  /** Tiles lie under it, so it draws no ground of its own. */
  seeThrough: boolean;
  onChoose: (cluster: Cluster) => void;
}

/** Pins, routes and lines, drawn to scale by the app itself. */
export function PaperMap({ view, contents, seeThrough, ...props }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { sky } = palette;

  const surroundings = seeThrough ? [] : surroundingsOf(view, i18n.resolvedLanguage as Language);
  const paper = layOut(view, contents, surroundings, [...props.reserved, bearingsBox(view)]);
  const { position } = paper;
  const glow = Math.max((contents.position?.accuracyM ?? 0) / metresPerPoint(view), LEAST_GLOW);

  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0 select-none">
        <Svg width={view.width} height={view.height}>
          {!seeThrough && (
            <PaperGround view={view} anchor={props.anchor} landmarks={paper.landmarks} />
          )}
          {position && (
            <Circle cx={position.x} cy={position.y} r={glow} fill={sky} fillOpacity={0.18} />
          )}
          {Object.keys(lineLooks(palette))
            .flatMap((kind) => paper.lines.filter((line) => line.kind === kind))
            .map((line, index) => (
              <InkLine key={index} {...line} />
            ))}
          {paper.labels.map((label, index) => (
            <Lettering key={index} label={label} />
          ))}
        </Svg>
      </View>

      {paper.pins.map(({ x, y, radius, ...pin }, index) => (
        <View key={index} className="absolute" style={{ left: x - radius, top: y - radius }}>
          <PinDisc {...pin} />
        </View>
      ))}
      {!seeThrough && <Bearings view={view} />}
      {paper.clusters.map((cluster) => (
        <RouteDisc key={cluster.routes[0].routeId} cluster={cluster} onPress={props.onChoose} />
      ))}
      {position && (
        <View
          accessible
          role="img"
          aria-label={t('pinMap.you')}
          className="pointer-events-none absolute h-4 w-4 rounded-full border-2 border-inverse bg-sky"
          style={{ left: position.x - DOT_RADIUS, top: position.y - DOT_RADIUS }}
        />
      )}
    </>
  );
}
