import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineHint } from '@/src/components/outbox/OfflineHint';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Button } from '@/src/components/ui/Button';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useFinishImport, useTicks } from '@/src/hooks/account/useWelcome';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';

import { TickRow } from './TickRow';

/** A new member ticks the routes that they climbed before they had the app. */
export function ImportStep(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const timesClimbed = useTimesClimbed();
  const finish = useFinishImport();
  const [query, setQuery] = useState('');
  const [ticked, toggle] = useTicks();
  const routes = useRouteSearch(query);
  const count = ticked.length;

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="gap-3 px-4 pb-3 pt-5">
          <Text role="heading" variant="heading">
            {t('welcome.import.title')}
          </Text>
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
              <Text variant="small" tone="faint">
                {t('welcome.import.message')}
              </Text>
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

        <View className="gap-2 px-4 pb-4 pt-2">
          {count > 0 && <OfflineHint />}
          <Button
            kind={count > 0 ? 'main' : 'plain'}
            label={count > 0 ? t('welcome.import.add', { count }) : t('welcome.import.none')}
            onPress={() => finish(ticked)}
          />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
