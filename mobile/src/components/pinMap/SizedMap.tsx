import type { Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconButtonProps } from '@/src/components/ui/IconButton';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useFramedView } from '@/src/hooks/map/useFramedView';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useToday } from '@/src/hooks/time/useToday';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';
import { markersFor } from '@/src/lib/map/markers';
import type { Cluster } from '@/src/lib/map/paper';
import { boundsOf, magnified, type Size, spotAt, viewBesideButtons } from '@/src/lib/map/view';
import type { Position } from '@/src/lib/services/locator';
import type { MapLine, MapPin, MapTrouble } from '@/src/lib/services/map';

import { Fingers } from './Fingers';
import { buttonsBox, FloatingButtons } from './FloatingButtons';
import { PaperMap } from './PaperMap';
import { PinDisc } from './PinDisc';
import { RouteChooser, useRouteChoice } from './RouteChooser';

/** From this zoom on, people take the ground on a map for true. */
const CLOSE_ZOOM = 8;

export interface MapSubject {
  pins?: readonly MapPin[];
  /** Each is a disc with its grade, which opens its page. */
  routes?: readonly Route[];
  lines?: readonly MapLine[];
  position?: Position | null;
  /** What to fit into the view. Without it, that is everything but the position. */
  frame?: readonly Spot[];
  /** It can be dragged and pinched, so it must not lie on a page that scrolls. */
  movable?: boolean;
  /** One more that floats in its corner. */
  button?: IconButtonProps;
  onTap?: (spot: Spot) => void;
  /** Adds the button for the full screen. */
  onExpand?: () => void;
}

export function framedBy({
  frame,
  pins = [],
  routes = [],
  lines = [],
}: MapSubject): readonly Spot[] {
  return frame ?? [...pins, ...routes, ...lines.flatMap(({ points }) => points)];
}

/** Paper shows at once. Tiles then take its ground's place, and in a movable map take over whole. */
export function SizedMap({ size, ...subject }: MapSubject & { size: Size }): ReactNode {
  const {
    pins = [],
    routes = [],
    lines = [],
    movable = false,
    position,
    onTap,
    onExpand,
  } = subject;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [tiles, setTiles] = useState<MapTrouble | 'loading' | 'ready'>('loading');
  const choice = useRouteChoice(routes);

  const framed = framedBy(subject);
  const { view, strayed, move, reframe } = useFramedView(framed, size);
  const markers = markersFor(routes, useToday(), useTimesClimbed(), useGradeScale());
  const contents = { pins, lines, markers, position };
  const onPaper = !movable || tiles !== 'ready';

  function chooseCluster({ routes: gathered }: Cluster): void {
    const closer = viewBesideButtons(gathered, size);

    if (gathered.length > 1 && closer.zoom > view.zoom + 0.5) move(() => closer);
    else choice.offer(gathered.map(({ routeId }) => routeId));
  }

  const zoom = (times: number) => () => move((shown) => magnified(shown, times));
  const buttons = [
    movable && onPaper && { icon: Plus, label: t('pinMap.zoomIn'), onPress: zoom(2) },
    movable && onPaper && { icon: Minus, label: t('pinMap.zoomOut'), onPress: zoom(0.5) },
    (movable || strayed) && { icon: Scan, label: t('pinMap.showAll'), onPress: reframe },
    subject.button,
    onExpand && { icon: Maximize2, label: t('pinMap.expand'), onPress: onExpand },
  ].filter((button) => !!button);

  return (
    <>
      <View aria-hidden={movable && onPaper} className="absolute inset-0">
        <MapView
          {...(movable && { ...contents, PinSign: PinDisc, onTap, onChoose: choice.offer })}
          bounds={boundsOf(view)}
          still={!movable}
          close={pins.length > 0 || view.zoom >= CLOSE_ZOOM}
          onReady={() => setTiles('ready')}
          onUnavailable={setTiles}
        />
      </View>
      {onPaper && (
        <Fingers
          movable={movable}
          onMove={move}
          onTap={onTap && ((point) => onTap(spotAt(view, point)))}
        >
          <PaperMap
            view={view}
            anchor={framed[0] ?? view.centre}
            contents={contents}
            reserved={[buttonsBox(size, buttons.length)]}
            seeThrough={tiles === 'ready'}
            onChoose={chooseCluster}
          />
        </Fingers>
      )}
      <FloatingButtons buttons={buttons} />
      {routes.length > 1 && <RouteChooser {...choice} />}
    </>
  );
}
