import type { List } from '@cengia/core/lists';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Signpost } from '@/src/components/ui/Signpost';

import { ListActions } from './ListActions';

/** The actions of a list that the member can edit. An empty one has only its first step. */
export function KeeperActions({ list, routeIds }: { list: List; routeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = routeIds.length === 0;

  const addButton = (
    <Button
      kind="main"
      className={isEmpty ? undefined : 'grow'}
      icon={Plus}
      label={t('lists.addRoutes')}
      onPress={() => router.push(`/list/${list.id}/add`)}
    />
  );

  return isEmpty ? (
    <Signpost icon={ListPlus} title={t('lists.empty')} message={t('lists.emptyMessage')}>
      {addButton}
    </Signpost>
  ) : (
    <ListActions list={list} source="list" routeIds={routeIds}>
      {addButton}
    </ListActions>
  );
}
