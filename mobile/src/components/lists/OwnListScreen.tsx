import { Redirect } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { CardList } from '@/src/components/ui/CardList';
import { Note } from '@/src/components/ui/Note';
import { Screen } from '@/src/components/ui/Screen';

import { KeeperActions } from './KeeperActions';
import { ListHero } from './ListHero';
import { ListMenu } from './ListMenu';
import { ShareListButton } from './ShareListButton';
import { StaleLinks } from './StaleLinks';
import { useEditableItems } from './useEditableItems';
import type { KeptList } from './WithList';

export function OwnListScreen({ list, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const { rowOf, menuSheet } = useEditableItems({ list, items });
  const routeIds = items.map(({ routeId }) => routeId);

  if (list.groupId) return <Redirect href={`/group/${list.groupId}`} />;

  return (
    <Screen
      scrolls={false}
      actions={
        <>
          <ShareListButton list={list} />
          <ListMenu list={list} items={items} />
        </>
      }
    >
      <CardList
        data={items}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item }) => rowOf(item)}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <StaleLinks listId={list.id} />
            <ListHero list={list} routeIds={routeIds}>
              <Note
                icon={list.shared ? Link : Lock}
                text={t(list.shared ? 'lists.sharing.shared' : 'lists.sharing.private')}
              />
              {list.hidden && <Note icon={EyeOff} tone="rust" text={t('reports.hidden')} />}
              <UnsentMark record={`list:${list.id}`} />
            </ListHero>
            <KeeperActions list={list} routeIds={routeIds} />
          </View>
        }
      />
      {menuSheet}
    </Screen>
  );
}
