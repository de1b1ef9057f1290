import type { Route } from '@cengia/core/routes';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';

/** About a row's height, so that the list does not ask for more rows than will fit. */
const BLANK_ROW = <View className="h-24" />;

/** A search is new for this long, in which the next letter may come. */
const NEW_SEARCH_MS = 400;

const ONLY_ROWS_IN_VIEW = { drawDistance: 0, maxItemsInRecyclePool: 0 };

/**
 * FlashList draws all the rows of new data in one task, which would hold up the next letter. So
 * each keeps what it showed, or starts blank, and React draws what is new in the background.
 */
function Unhurried(props: { isNew: boolean; blank?: ReactNode; children: ReactNode }): ReactNode {
  const earlier = useDeferredValue(props.children, props.blank ?? null);

  return props.isNew || earlier === props.blank ? earlier : props.children;
}

interface Props {
  routes: readonly Route[];
  /** Names what was asked for. When it changes, the list starts again at its top. */
  search: string;
  /** A row can lag behind the screen, so its handlers must not rely on the state that it saw. */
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
  const [settled, setSettled] = useState<string | null>(null);
  const isNew = search !== settled;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setSettled(search), NEW_SEARCH_MS);

    return () => clearTimeout(timer);
  }, [search]);

  return (
    <CardList
      ref={list}
      data={routes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Unhurried isNew={isNew} blank={BLANK_ROW}>
          {rowFor(item)}
        </Unhurried>
      )}
      {...(isNew && ONLY_ROWS_IN_VIEW)}
      onScroll={({ nativeEvent }) => onScrolledTo?.(nativeEvent.contentOffset.y)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View className="gap-2.5">
          <Unhurried isNew={isNew}>{header}</Unhurried>
          {/* Leaves a gap above the rows only where the header shows something. */}
          <View />
        </View>
      }
      ListEmptyComponent={empty}
    />
  );
}
