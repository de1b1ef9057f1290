import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteSummary } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';
import { goBack } from '@/src/utils/goBack';

import { ItemCheckbox } from './ItemCheckbox';
import type { KeptList } from './WithList';

/** Each tap is saved at once, so there is nothing to lose by leaving. */
export function AddRoutesScreen({ list, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  const { addItem, removeItem } = useListWrites();
  const [query, setQuery] = useState('');
  const routes = useRouteSearch(query);
  const listed = new Set(items.map(({ routeId }) => routeId));

  return (
    <Screen
      title={t('lists.addRoutes')}
      scrolls={false}
      footer={<Button kind="main" label={t('common.done')} onPress={goBack} />}
    >
      <View className="gap-3 px-4 pb-2">
        <SearchField value={query} onChange={setQuery} />
        <Text variant="label" aria-live="polite">
          {`${list.name} · ${t('lists.routeCount', { count: items.length })}`}
        </Text>
      </View>

      <FoundRoutes
        routes={routes}
        search={query}
        rowFor={(route) => (
          <ItemCheckbox
            item={{ listId: list.id, routeId: route.id }}
            listed={listed.has(route.id)}
            onAdd={addItem}
            onRemove={removeItem}
          >
            <RouteSummary route={route} timesClimbed={timesClimbed.get(route.id)} />
          </ItemCheckbox>
        )}
        empty={
          <Signpost icon={SearchX} title={t('lists.noMatch')} message={t('lists.noMatchMessage')} />
        }
      />
    </Screen>
  );
}
