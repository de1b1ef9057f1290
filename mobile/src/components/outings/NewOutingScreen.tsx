import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useFavourites, useItemsOf } from '@/src/hooks/lists/useLists';
import { useRoutesToAdd } from '@/src/hooks/lists/useRoutesToAdd';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useSought } from '@/src/hooks/search/useRouteSearch';

/** Finds the route to plan. The group's list comes first, or else the member's favourites. */
export function NewOutingScreen({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const itemsOf = useItemsOf();
  const favourites = useFavourites() ?? [];
  const timesClimbed = useTimesClimbed();
  const [query, setQuery] = useState('');

  const wishedIds = groupId ? itemsOf(groupId).map(({ routeId }) => routeId) : favourites;
  const wished = wishedIds.flatMap((id) => byId.get(id) ?? []).filter(({ retired }) => !retired);
  const others = useRoutesToAdd(query, wished);
  const first = useSought(query) === '' ? wished : [];

  return (
    <Screen title={t('outings.plan')} scrolls={false}>
      <View className="px-4 pb-3">
        <SearchField value={query} onChange={setQuery} />
      </View>

      <FoundRoutes
        routes={[...first, ...others]}
        search={query}
        header={
          first.length > 0 && (
            <Text variant="label">
              {t(groupId ? 'outings.listFirst' : 'outings.favouritesFirst')}
            </Text>
          )
        }
        rowFor={(route) => (
          <RouteRow
            route={route}
            timesClimbed={timesClimbed.get(route.id)}
            onPress={() =>
              router.replace({ pathname: `/route/${route.id}/plan`, params: { group: groupId } })
            }
          />
        )}
        empty={
          <Signpost icon={SearchX} title={t('lists.noMatch')} message={t('lists.noMatchMessage')} />
        }
      />
    </Screen>
  );
}
