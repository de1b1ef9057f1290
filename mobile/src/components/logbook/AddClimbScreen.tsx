import { latestFirst } from '@cengia/core/days';
import { searchOwnRoutes } from '@cengia/core/logbook';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnRouteRow } from '@/src/components/ownRoutes/OwnRouteRow';
import { RouteRow } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useRoutesToAdd } from '@/src/hooks/lists/useRoutesToAdd';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useRecords } from '@/src/hooks/sync/useRecords';

import { OtherWaysToAdd } from './OtherWaysToAdd';

/** The latest. Typing finds the others. */
const OWN_ROUTES_SHOWN = 3;

/** Finds the route of a climb: in the catalogue, among the member's own, or as a new one. */
export function AddClimbScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const routes = useRoutesToAdd(query, []);
  const timesClimbed = useTimesClimbed();

  const ownRoutes = searchOwnRoutes(useRecords('ownRoute') ?? [], query)
    .filter(({ routeId }) => routeId === null)
    .sort(latestFirst(({ createdAt }) => createdAt))
    .slice(0, OWN_ROUTES_SHOWN);

  return (
    <Screen title={t('logbook.add')} scrolls={false}>
      <View className="px-4 pb-3">
        <SearchField value={query} onChange={setQuery} />
      </View>

      <FoundRoutes
        routes={routes}
        search={query}
        header={
          <>
            <OtherWaysToAdd name={query} />
            {ownRoutes.map((route) => (
              <OwnRouteRow
                key={route.id}
                route={route}
                onPress={() => router.replace(`/own-route/${route.id}/climb`)}
              />
            ))}
          </>
        }
        rowFor={(route) => (
          <RouteRow
            route={route}
            timesClimbed={timesClimbed.get(route.id)}
            onPress={() => router.replace(`/route/${route.id}/check-in`)}
          />
        )}
        empty={
          <Signpost
            icon={SearchX}
            title={t('ownRoutes.notListed')}
            message={t('ownRoutes.notListedMessage')}
          />
        }
      />
    </Screen>
  );
}
