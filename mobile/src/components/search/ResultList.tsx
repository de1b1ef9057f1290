import type { Route } from '@cengia/core/routes';
import type { FilteredRoutes } from '@cengia/core/search';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useTimesClimbed } from '../../hooks/useLogbook';
import { useKnownPosition } from '../../hooks/usePosition';
import { useRowByRow } from '../../hooks/useRowByRow';
import { useRowsBelow } from '../../hooks/useRowsBelow';
import { onNewSearch } from '../../store/finder';
import { MapTroubleBanner } from '../map/MapTroubleBanner';
import { CardList, DRAW_DISTANCE } from '../ui/CardList';
import { ResultRow } from './ResultRow';
import { LeftOutNote, NoMatch } from './Shortfall';

/** The least that the controls and the tab bar take, and that a row with its gap does. */
const CONTROLS_HEIGHT = 270;
const ROW_HEIGHT = 76;

/**
 * FlashList draws and measures a whole screen of rows in one go, which would hold up the next
 * letter. So the first screenful is its header, which is drawn row by row and can be interrupted.
 */
export function ResultList({ found }: { found: FilteredRoutes }): ReactNode {
  const position = useKnownPosition();
  const timesClimbed = useTimesClimbed();
  const list = useRef<FlashListRef<Route>>(null);
  const [atTop, setAtTop] = useState(true);

  const room = useWindowDimensions().height - CONTROLS_HEIGHT;
  const screenful = Math.max(1, Math.ceil(room / ROW_HEIGHT));
  const first = useMemo(() => found.routes.slice(0, screenful), [found, screenful]);
  const shown = useRowByRow(first);
  const drawn = shallow(shown, first);
  const below = useRowsBelow(found.routes, { screenful, drawn, atTop });

  useEffect(
    () => onNewSearch(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [],
  );

  if (!shown) return null;

  // Keyed by place, a row is reused for another route, as FlashList's own are.
  const rowFor = (route: Route, place?: number): ReactElement => (
    <ResultRow
      key={place}
      route={route}
      timesClimbed={timesClimbed.get(route.id)}
      position={position}
    />
  );

  const header = (
    <View aria-busy={!drawn} className="gap-2.5 pb-2.5">
      <MapTroubleBanner />
      <LeftOutNote count={found.notRecorded} />
      {shown.map(rowFor)}
      {shown.length === 0 && <NoMatch />}
    </View>
  );

  return (
    <CardList
      ref={list}
      data={below}
      keyExtractor={({ id }) => id}
      // Fixed, or the rows beyond the edge would be saved up and drawn together after all.
      drawDistance={DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      renderItem={({ item }) => rowFor(item)}
    />
  );
}
