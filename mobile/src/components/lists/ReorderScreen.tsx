import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Button } from '@/src/components/ui/Button';
import { OfflineHint } from '@/src/components/ui/OfflineHint';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';

import { type Entry, ReorderRow } from './ReorderRow';

interface Props {
  title: string;
  entries: Entry[];
  /** Gives true once the order is saved, and the screen then closes. */
  onSave: (ids: string[]) => Promise<boolean>;
}

/** Rows are dragged by their handles or stepped with arrows, and saved as one write. */
export function ReorderScreen({ title, entries, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const scroller = useAnimatedRef<Animated.ScrollView>();

  // Until a row is moved, the screen follows what a sync brings.
  const [ownOrder, setOrder] = useState<Entry[]>();
  // A sync must not take a row away while it is held.
  const [whileHeld, setWhileHeld] = useState<Entry[]>();
  const order = whileHeld ?? ownOrder ?? entries;
  const changed = order.some(({ id }, index) => id !== entries[index]?.id);
  const leave = useLeaveGuard(changed);

  function move(entry: Entry, to: number): void {
    const others = order.filter(({ id }) => id !== entry.id);

    setOrder([...others.slice(0, to), entry, ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(
      t('lists.order.moved', { place: to + 1, total: order.length }),
    );
  }

  function drop({ fromIndex, toIndex }: SortableGridDragEndParams<Entry>): void {
    const entry = order[fromIndex];

    setWhileHeld(undefined);
    if (entry && toIndex !== fromIndex) move(entry, toIndex);
  }

  async function save(): Promise<void> {
    if (!changed || (await onSave(order.map(({ id }) => id)))) leave();
  }

  return (
    <Screen
      kind="form"
      title={title}
      scrolls={false}
      footer={
        <>
          <OfflineHint />
          <Button kind="main" label={t('lists.order.save')} onPress={save} />
        </>
      }
    >
      <Animated.ScrollView ref={scroller}>
        <View className="gap-3 px-4 pb-6">
          <Text variant="small" tone="faint">
            {t('lists.order.hint')}
          </Text>
          <Sortable.Grid
            data={order}
            rowGap={8}
            customHandle
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1.02}
            inactiveItemOpacity={0.8}
            scrollableRef={scroller}
            onDragStart={() => setWhileHeld(order)}
            onDragEnd={drop}
            renderItem={({ item, index }) => (
              <ReorderRow
                entry={item}
                isFirst={index === 0}
                isLast={index === order.length - 1}
                onMove={(by) => move(item, index + by)}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
