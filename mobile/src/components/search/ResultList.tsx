import type { Route } from '@cengia/core/routes';
import { type FilteredRoutes, metresBetween, type Spot } from '@cengia/core/search';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useTimesClimbed } from '../../hooks/useLogbook';
import { useKnownPosition } from '../../hooks/usePosition';
import { onNewSearch, useFinder } from '../../store/finder';
import { MapTroubleBanner } from '../map/MapTroubleBanner';
import { RouteRow } from '../route/RouteRow';
import { CardList } from '../ui/CardList';
import { Text } from '../ui/Text';
import { LeftOutNote, NoMatch } from './Shortfall';

/** Each letter redraws every row that is kept, so a list at its top keeps few beyond the screen. */
const AT_TOP = { drawDistance: 20 };
const SPARE_ROWS = 1;

interface RowProps {
  route: Route;
  timesClimbed?: number;
  position: Spot | null;
}

const ResultRow = memo(function ResultRow({ route, timesClimbed, position }: RowProps): ReactNode {
  const format = useFormat();

  return (
    <RouteRow
      route={route}
      timesClimbed={timesClimbed}
      end={
        position && (
          <Text variant="digits" tone="faint">
            {format.distance(metresBetween(position, route))}
          </Text>
        )
      }
      onPress={() => router.push(`/route/${route.id}`)}
    />
  );
});

export function ResultList({ found }: { found: FilteredRoutes }): ReactNode {
  const position = useKnownPosition();
  const timesClimbed = useTimesClimbed();
  const mapTrouble = useFinder((finder) => finder.mapTrouble);
  const list = useRef<FlashListRef<Route>>(null);
  const [atTop, setAtTop] = useState(true);

  useEffect(
    () => onNewSearch(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [],
  );

  const notices = (
    <View className="gap-2.5 pb-2.5">
      <MapTroubleBanner />
      <LeftOutNote count={found.notRecorded} />
    </View>
  );

  return (
    <CardList
      ref={list}
      data={found.routes}
      keyExtractor={({ id }) => id}
      {...(atTop && AT_TOP)}
      maxItemsInRecyclePool={SPARE_ROWS}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={mapTrouble || found.notRecorded > 0 ? notices : null}
      ListEmptyComponent={NoMatch}
      renderItem={({ item: route }) => (
        <ResultRow route={route} timesClimbed={timesClimbed.get(route.id)} position={position} />
      )}
    />
  );
}
