import { metresToNearest } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteSummary } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useRoutesToAdd } from '@/src/hooks/lists/useRoutesToAdd';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { goBack } from '@/src/utils/goBack';

import { ItemCheckbox } from './ItemCheckbox';
import type { KeptList } from './WithList';

/** Each tap is saved at once, so there is nothing to lose by leaving. */
export function AddRoutesScreen({ list, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timesClimbed = useTimesClimbed();
  const { addItem, removeItem } = useListWrites();
  const [query, setQuery] = useState('');
  const { byId } = useCatalogue();
  // The list as it was at the last search, so that a tick moves no row from under the finger.
  const [settled, setSettled] = useState(items);

  const own = settled.flatMap(({ routeId }) => byId.get(routeId) ?? []);
  const routes = useRoutesToAdd(query, own);
  const listed = new Set(items.map(({ routeId }) => routeId));

  function distanceOf(route: Route): string | undefined {
    if (own.length === 0 || own.includes(route)) return undefined;

    return t('guide.away', { distance: format.distance(metresToNearest(route, own)) });
  }

  function search(text: string): void {
    setQuery(text);
    setSettled(items);
  }

  return (
    <Screen
      title={t('lists.addRoutes')}
      scrolls={false}
      footer={<Button kind="main" label={t('common.done')} onPress={goBack} />}
    >
      <View className="gap-3 px-4 pb-2">
        <SearchField value={query} onChange={search} />
        <Text variant="label" aria-live="polite">
          {`${list.name} · ${t('lists.routeCount', { count: items.length })}`}
        </Text>
      </View>

      <FoundRoutes
        routes={routes}
        search={query}
        header={own.length > 0 && <Note icon={MapPin} text={t('lists.nearOwn')} />}
        rowFor={(route) => (
          <ItemCheckbox
            item={{ listId: list.id, routeId: route.id }}
            listed={listed.has(route.id)}
            onAdd={addItem}
            onRemove={removeItem}
          >
            <RouteSummary
              route={route}
              timesClimbed={timesClimbed.get(route.id)}
              whereabouts={distanceOf(route)}
            />
          </ItemCheckbox>
        )}
        empty={
          <Signpost icon={SearchX} title={t('lists.noMatch')} message={t('lists.noMatchMessage')} />
        }
      />
    </Screen>
  );
}
