import { editLogApi } from '@cengia/core/moderation';
import type { Route } from '@cengia/core/routes';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { CardList } from '@/src/components/ui/CardList';
import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { EditCard } from './EditCard';

export function EditLogScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(editLogApi.list, { params: { id: route.id }, query: {} });

  return (
    <Screen title={t('editLog.title')} scrolls={false}>
      <CardList
        data={query.data?.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EditCard route={route} edit={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <RouteRow route={route} />
            <RemoteStatus query={query} />
          </View>
        }
        ListEmptyComponent={
          query.data && (
            <Signpost
              icon={ScrollText}
              title={t('editLog.empty')}
              message={t('editLog.emptyMessage')}
            />
          )
        }
        ListFooterComponent={<MoreButton query={query} />}
      />
    </Screen>
  );
}
