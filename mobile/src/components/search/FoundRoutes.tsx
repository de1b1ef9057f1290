import type { Route } from '@cengia/core/routes';
import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { CardList, DRAW_DISTANCE } from '@/src/components/ui/CardList';
import { useRowsBelow } from '@/src/hooks/search/useRowsBelow';

import { FirstRoutes, type RoutesToDraw } from './FirstRoutes';

/** The least that a screen's controls take, and that a row with its gap does. */
const CONTROLS_HEIGHT = 200;
const ROW_HEIGHT = 76;

interface Props extends RoutesToDraw {
  /** Names what was asked for. When it changes, the list starts again at its top. */
  search: string;
}

/**
 * FlashList draws and measures a whole screen of rows in one go, which would hold up the next
 * letter. So the first screenful is its header, which is drawn row by row and can be interrupted.
 */
const SteppedList = memo(function SteppedList({ routes, search, ...drawing }: Props): ReactNode {
  const { rowFor } = drawing;
  const list = useRef<FlashListRef<Route>>(null);
  const [atTop, setAtTop] = useState(true);
  const [drawn, setDrawn] = useState<readonly Route[]>();

  const room = useWindowDimensions().height - CONTROLS_HEIGHT;
  const screenful = Math.max(1, Math.ceil(room / ROW_HEIGHT));
  const first = useMemo(() => routes.slice(0, screenful), [routes, screenful]);
  const below = useRowsBelow(routes, { screenful, drawn: drawn === first, atTop });
  const renderItem = useCallback(({ item }: { item: Route }) => rowFor(item), [rowFor]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <CardList
      ref={list}
      data={below.rows}
      keyExtractor={({ id }) => id}
      // Fixed while rows come singly, or those beyond the edge would be drawn together after all.
      {...(below.toCome > 0 && { drawDistance: DRAW_DISTANCE })}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={<FirstRoutes {...drawing} routes={first} onDrawn={setDrawn} />}
      // Room for the rows to come, or an early flick would stop at the list's end.
      ListFooterComponent={<View style={{ height: below.toCome * ROW_HEIGHT }} />}
      renderItem={renderItem}
    />
  );
});

/** The list under a search field. A letter shows without waiting for it, and a tick in it at once. */
export function FoundRoutes(props: Props): ReactNode {
  const earlier = useDeferredValue(props);
  const isSameSearch = earlier.search === props.search && earlier.routes === props.routes;

  return <SteppedList {...(isSameSearch ? props : earlier)} />;
}
