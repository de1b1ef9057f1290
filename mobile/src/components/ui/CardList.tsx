import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const MARGINS = { paddingHorizontal: 16, paddingBottom: 24 };

/** How far rows are kept ready beyond each edge of the screen. */
const DRAW_DISTANCE = 250;

function Gap(): ReactNode {
  return <View className="h-2.5" />;
}

/**
 * A row's size can arrive after new data has moved the row. FlashList throws if it hears of that
 * under an index which is gone, so it is always told under the row's present one.
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
  }, [onLayout]);

  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/**
 * A long list of cards, with the screen's margins. Only the rows in view are drawn. Never change
 * its data in a transition: FlashList keeps what it is given in a render that React abandons.
 */
export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // New data draws the rows in view at once, and those beyond the edges in a turn of their own.
  const settled = useDeferredValue(props.data) === props.data;

  return (
    <FlashList
      drawDistance={settled ? DRAW_DISTANCE : 0}
      contentContainerStyle={MARGINS}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Its default suits a chat: it would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
