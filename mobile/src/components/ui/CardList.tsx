import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

const MARGINS = { paddingHorizontal: 16, paddingBottom: 24 };

function Gap(): ReactNode {
  return <View className="h-2.5" />;
}

/** A long list of cards, with the screen's margins. Only the rows in view are drawn. */
export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={MARGINS}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Its default suits a chat: it would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
