import type { Vicinity } from '@cengia/core/places';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FurtherDown } from '@/src/components/ui/FurtherDown';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import {
  type MapSubject,
  useMapAttempt,
  useMapBounds,
  useRememberView,
} from '@/src/hooks/map/useMap';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useToday } from '@/src/hooks/time/useToday';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';
import { boundsToReopen } from '@/src/lib/map/bounds';
import { markersFor } from '@/src/lib/map/markers';
import type { Bounds, MapViewProps } from '@/src/lib/services/map';
import { noteMapTrouble } from '@/src/store/finder';

import { IdeaSheet, useIdeaSheetHeight } from './IdeaSheet';
import { MapButtons } from './MapButtons';
import { MarkerSheet } from './MarkerSheet';

/** The search bar and a row of chips. */
const CONTROLS_HEIGHT = 116;

/** A valley has no one spot to mark, and "Near me" has the phone's own dot. */
function placeOf({ name, spots: [spot, another] }: Vicinity): MapViewProps['place'] {
  return name && spot && !another ? { lat: spot.lat, lng: spot.lng, label: name } : undefined;
}

interface Props {
  subject: MapSubject;
  hidden: boolean;
}

export function RouteMap({ subject, hidden }: Props): ReactNode {
  const { routes, vicinity } = subject;
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const inFront = useIsFocused();
  const today = useToday();
  const scale = useGradeScale();
  const timesClimbed = useTimesClimbed();
  const position = useKnownPosition();
  const attempt = useMapAttempt();
  const [bounds, setBounds] = useMapBounds(subject, hidden);
  const rememberView = useRememberView();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [inView, setInView] = useState<Bounds | null>(null);
  const ideasHeight = useIdeaSheetHeight();

  const markers = markersFor(routes, today, timesClimbed, scale);

  const chosen = hidden ? [] : routes.filter(({ id }) => chosenIds.includes(id));
  const hasCard = chosen.length > 0;
  const showsIdeas = subject.isBrowsing && !hasCard;
  const bottom = (hasCard ? sheetHeight : 0) + (showsIdeas ? ideasHeight : 0);
  const covered = { top: insets.top + CONTROLS_HEIGHT, bottom };

  // A card that a filter or the list has put away does not come back by itself.
  if (chosen.length === 0 && chosenIds.length > 0) setChosenIds([]);

  function choose(routeIds: string[]): void {
    Keyboard.dismiss();
    setChosenIds(routeIds);
  }

  function rest(view: Bounds): void {
    const toReopen = boundsToReopen(view, size, { ...covered, bottom: ideasHeight });
    if (!toReopen || !inFront) return;

    setInView(view);
    void rememberView(toReopen);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      aria-hidden={hidden}
      className={`absolute inset-0 overflow-hidden ${hidden ? 'pointer-events-none invisible' : ''}`}
    >
      {attempt > 0 && (
        <MapView
          key={attempt}
          markers={markers}
          place={vicinity ? placeOf(vicinity) : undefined}
          chosen={chosen[0]}
          position={position}
          bounds={bounds}
          covered={covered}
          onRest={rest}
          onChoose={choose}
          onReady={() => noteMapTrouble(null)}
          onUnavailable={noteMapTrouble}
        />
      )}
      <MapButtons count={routes.length} above={bottom} hasCard={hasCard} onMove={setBounds} />
      {showsIdeas && (
        <FurtherDown>
          <IdeaSheet subject={subject} inView={inView} />
        </FurtherDown>
      )}
      {hasCard && (
        <MarkerSheet routes={chosen} onHeight={setSheetHeight} onClose={() => setChosenIds([])} />
      )}
    </View>
  );
}
