import type { Route } from '@cengia/core/routes';
import { RouteIndex } from '@cengia/core/search';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Signpost } from '@/src/components/ui/Signpost';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';

const FILTERS = ['listed', 'withClosure', 'retired'] as const;

function useRoutesByFilter(query: string): Record<(typeof FILTERS)[number], readonly Route[]> {
  const { byId } = useCatalogue();
  const listed = useRouteSearch(query);

  // The shared index leaves retired routes out.
  const retired = new RouteIndex(
    [...byId.values()].filter((route) => route.retired && !route.mergedInto),
  );

  return {
    listed,
    withClosure: listed.filter((route) => route.closure),
    retired: query === '' ? retired.routes : retired.search(query),
  };
}

/** Where a moderator finds the route to edit, a retired one too, or adds one. */
export function RouteFinder(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('listed');
  const routes = useRoutesByFilter(query)[filter];

  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SearchField value={query} onChange={setQuery} />
        <RadioChips
          label={t('moderation.tabs.routes')}
          options={FILTERS}
          labelOf={(each) => t(`routeEditor.filter.${each}`)}
          value={filter}
          onChange={setFilter}
        />
      </View>

      <FoundRoutes
        routes={routes}
        search={`${filter} ${query}`}
        rowFor={(route) => (
          <RouteRow
            route={route}
            end={<Icon as={Pencil} tone="faint" size={16} />}
            onPress={() => router.push(`/route/${route.id}/edit`)}
          />
        )}
        empty={
          <Signpost
            icon={SearchX}
            title={t('routeEditor.noneFound')}
            message={t('routeEditor.noneFoundMessage')}
          />
        }
      />

      <View className="px-4 pb-4 pt-2">
        <Button
          kind="main"
          icon={Plus}
          label={t('routeEditor.add')}
          onPress={() => router.push('/moderation/new-route')}
        />
      </View>
    </>
  );
}
