import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { type MapSubject, useMapAttempt, useMapBounds } from '@/src/hooks/map/useMap';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useToday } from '@/src/hooks/time/useToday';
import { markersFor } from '@/src/lib/map/markers';
import { noteMapTrouble } from '@/src/store/finder';

import { MapButtons } from './MapButtons';
import { MarkerSheet } from './MarkerSheet';

/** The search bar and a row of chips. */
const CONTROLS_HEIGHT = 116;

interface Props {
  subject: MapSubject;
  hidden: boolean;
}

export function RouteMap({ subject, hidden }: Props): ReactNode {
  const { routes } = subject;
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const timesClimbed = useTimesClimbed();
  const position = useKnownPosition();
  const attempt = useMapAttempt();
  const [bounds, setBounds] = useMapBounds(subject, hidden);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [sheetHeight, setSheetHeight] = useState(0);

  const markers = markersFor(routes, today, timesClimbed);

  const chosen = hidden ? [] : routes.filter(({ id }) => chosenIds.includes(id));
  const bottom = chosen.length > 0 ? sheetHeight : 0;

  // A card that a filter or the list has put away does not come back by itself.
  if (chosen.length === 0 && chosenIds.length > 0) setChosenIds([]);

  function choose(routeIds: string[]): void {
    Keyboard.dismiss();
    setChosenIds(routeIds);
  }

  return (
    <View
      aria-hidden={hidden}
      className={`absolute inset-0 overflow-hidden ${hidden ? 'pointer-events-none invisible' : ''}`}
    >
      {attempt > 0 && (
        <MapView
          key={attempt}
          markers={markers}
          chosen={chosen[0]}
          position={position}
          bounds={bounds}
          covered={{ top: insets.top + CONTROLS_HEIGHT, bottom }}
          onChoose={choose}
          onReady={() => noteMapTrouble(null)}
          onUnavailable={noteMapTrouble}
        />
      )}
      <MapButtons count={routes.length} above={bottom} onMove={setBounds} />
      {chosen.length > 0 && (
        <MarkerSheet routes={chosen} onHeight={setSheetHeight} onClose={() => setChosenIds([])} />
      )}
    </View>
  );
}
