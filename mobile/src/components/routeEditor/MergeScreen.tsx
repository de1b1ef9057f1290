import { metresBetween } from '@cengia/core/distance';
import { type Route, routeApi } from '@cengia/core/routes';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Banner } from '@/src/components/ui/Banner';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { CallApi } from '@/src/lib/api/client';
import { askToConfirm } from '@/src/store/confirmation';

/** Where a moderator chooses the route that a duplicate goes into, from the nearest on. */
export function MergeScreen({ route: duplicate }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const decide = useDecide();
  const [query, setQuery] = useState('');

  const others = useRouteSearch(query)
    .filter(({ id }) => id !== duplicate.id)
    .sort((a, b) => metresBetween(a, duplicate) - metresBetween(b, duplicate));

  function distanceTo(route: Route): string {
    return format.distance(metresBetween(route, duplicate));
  }

  async function merge(call: CallApi, into: string): Promise<void> {
    await call(routeApi.merge, { params: { id: duplicate.id }, body: { into } });

    // The screens behind this one are the duplicate's.
    if (router.canDismiss()) router.dismissAll();
    router.push(`/route/${into}`);
  }

  async function choose(kept: Route): Promise<void> {
    const names = { duplicate: duplicate.name, kept: kept.name };

    const confirmed = await askToConfirm({
      title: t('merging.confirmTitle'),
      message: t('merging.confirmMessage', { ...names, distance: distanceTo(kept) }),
      confirmLabel: t('merging.confirm'),
      destructive: true,
    });

    if (confirmed)
      await decide({ request: (call) => merge(call, kept.id), done: t('merging.done') });
  }

  return (
    <Screen title={t('merging.title')} scrolls={false}>
      <View className="gap-2 px-4 pb-3">
        {!online && <Banner icon={CloudOff} title={t('common.needsSignal')} />}
        <SearchField value={query} onChange={setQuery} />
      </View>

      <FoundRoutes
        routes={others}
        search={query}
        header={
          <Text variant="small" tone="faint">
            {t('merging.intro', { duplicate: duplicate.name })}
          </Text>
        }
        rowFor={(route) => (
          <RouteRow
            route={route}
            end={
              <Text variant="digits" tone="faint">
                {distanceTo(route)}
              </Text>
            }
            onPress={online ? () => void choose(route) : undefined}
          />
        )}
        empty={
          <Signpost
            icon={SearchX}
            title={t('routeEditor.noneFound')}
            message={t('merging.noneFound')}
          />
        }
      />
    </Screen>
  );
}
