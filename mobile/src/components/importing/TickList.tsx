import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';

import { TickRow } from './TickRow';

interface Props {
  ticked: string[];
  onChange: (change: (ticked: string[]) => string[]) => void;
  /** Stands above the routes until something is searched for. */
  children?: ReactNode;
}

/** The catalogue, to tick the routes that were climbed some time ago. */
export function TickList({ ticked, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  const [query, setQuery] = useState('');
  const routes = useRouteSearch(query);

  // Rows are redrawn at leisure, so the one that is tapped may not know of the tap before.
  function toggle(routeId: string): void {
    onChange((ids) =>
      ids.includes(routeId) ? ids.filter((id) => id !== routeId) : [...ids, routeId],
    );
  }

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField value={query} onChange={setQuery} />
      </View>

      <FoundRoutes
        routes={routes}
        search={query}
        rowFor={(route) => (
          <TickRow
            route={route}
            ticked={ticked.includes(route.id)}
            timesClimbed={timesClimbed.get(route.id)}
            onToggle={() => toggle(route.id)}
          />
        )}
        header={
          query === '' && (
            <>
              {children}
              <Text variant="small" tone="faint">
                {t('welcome.import.message')}
              </Text>
            </>
          )
        }
        empty={
          <Signpost
            icon={SearchX}
            title={t('welcome.import.noMatch')}
            message={t('welcome.import.noMatchMessage')}
          />
        }
      />
    </>
  );
}
