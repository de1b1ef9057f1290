import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { OfflineHint } from '@/src/components/outbox/OfflineHint';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useLeaveGuard } from '@/src/hooks/ui/useLeaveGuard';

import { DragList } from './DragList';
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

  // Until a row is moved, the screen follows what a sync brings.
  const [ownOrder, setOrder] = useState<Entry[]>();
  const order = ownOrder ?? entries;
  const changed = order.some(({ id }, index) => id !== entries[index]?.id);
  const leave = useLeaveGuard(changed);

  function move(entry: Entry, to: number): void {
    const others = order.filter(({ id }) => id !== entry.id);

    setOrder([...others.slice(0, to), entry, ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(
      t('lists.order.moved', { place: to + 1, total: order.length }),
    );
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
      <DragList
        header={
          <Text variant="small" tone="faint">
            {t('lists.order.hint')}
          </Text>
        }
        rows={order}
        onMove={move}
        renderRow={(entry, index, handle) => (
          <ReorderRow
            entry={entry}
            handle={handle}
            isFirst={index === 0}
            isLast={index === order.length - 1}
            onMove={(by) => move(entry, index + by)}
          />
        )}
      />
    </Screen>
  );
}
