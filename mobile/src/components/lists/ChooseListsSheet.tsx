import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FillStatus } from '@/src/components/account/FillStatus';
import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useItemsOf, usePersonalLists } from '@/src/hooks/lists/useLists';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useRecords } from '@/src/hooks/sync/useRecords';

import { ItemCheckbox } from './ItemCheckbox';

interface Props {
  routeId: string;
  open: boolean;
  onClose: () => void;
}

export function ChooseListsSheet({ routeId, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const itemsOf = useItemsOf();
  const { addItem, removeItem } = useListWrites();
  const ofGroups = useRecords('list')?.filter(({ groupId }) => groupId) ?? [];
  const personal = usePersonalLists();
  const lists = [...(personal ?? []), ...ofGroups];

  function startList(): void {
    onClose();
    router.push({ pathname: '/list/new', params: { routeId } });
  }

  return (
    <Sheet
      open={open}
      title={t('lists.addToList')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button className="grow" icon={Plus} label={t('lists.new')} onPress={startList} />
          {lists.length > 0 && (
            <Button kind="main" className="grow" label={t('common.done')} onPress={onClose} />
          )}
        </View>
      }
    >
      {!personal && <FillStatus />}
      {personal && lists.length === 0 && <Text tone="faint">{t('lists.noneMessage')}</Text>}

      {lists.map(({ id, name, groupId }) => (
        <ItemCheckbox
          key={id}
          item={{ listId: id, routeId }}
          listed={itemsOf(id).some((item) => item.routeId === routeId)}
          onAdd={addItem}
          onRemove={removeItem}
        >
          <View className="flex-1">
            <Text variant="name">{name}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2.5">
              <Text variant="small" tone="faint">
                {t('lists.routeCount', { count: itemsOf(id).length })}
              </Text>
              {groupId !== null && <Note icon={Users} text={t('lists.ofGroup')} />}
            </View>
          </View>
        </ItemCheckbox>
      ))}
    </Sheet>
  );
}
