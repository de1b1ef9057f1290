import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useItemsOf, usePersonalLists } from '../../hooks/useLists';
import { useListWrites } from '../../hooks/useListWrites';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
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
  const lists = [...(usePersonalLists() ?? []), ...ofGroups];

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
      {lists.length === 0 && <Text tone="faint">{t('lists.noneMessage')}</Text>}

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
