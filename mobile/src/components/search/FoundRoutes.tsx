import type { Route } from '@cengia/core/routes';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';

interface Props {
  routes: readonly Route[];
  /** Names what was asked for. When it changes, the list starts again at its top. */
  search: string;
  rowFor: (route: Route) => ReactElement;
  /** Stands above the rows, and scrolls away with them. */
  header?: ReactNode;
  empty: ReactElement;
  onScrolledTo?: (offset: number) => void;
}

/** The list under a search field. */
export function FoundRoutes(props: Props): ReactNode {
  const { routes, search, rowFor, header, empty, onScrolledTo } = props;
  const list = useRef<FlashListRef<Route>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <CardList
      ref={list}
      data={routes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => rowFor(item)}
      onScroll={({ nativeEvent }) => onScrolledTo?.(nativeEvent.contentOffset.y)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View className="gap-2.5">
          {header}
          {/* Leaves a gap above the rows only where the header shows something. */}
          <View />
        </View>
      }
      ListEmptyComponent={empty}
    />
  );
}
