import { ownRouteApi, type Proposal } from '@cengia/core/ownRoutes';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { FoundRoutes } from '@/src/components/search/FoundRoutes';
import { SearchField } from '@/src/components/search/SearchField';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';
import { askToConfirm } from '@/src/store/confirmation';
import { goBack } from '@/src/utils/goBack';

import { OwnRouteSummary } from './OwnRouteRow';

/** It looks in the catalogue first, since members often know a listed route by another name. */
export function AcceptProposalScreen({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const decide = useDecide();
  const [query, setQuery] = useState(proposal.name);
  const routes = useRouteSearch(query);
  const { id } = proposal;

  async function choose(route: Route): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('proposals.sameTitle'),
      message: t('proposals.sameMessage', { proposed: proposal.name, listed: route.name }),
      confirmLabel: t('proposals.same'),
    });
    if (!confirmed) return;

    const decided = await decide({
      request: (call) => call(ownRouteApi.decide, { params: { id }, body: { routeId: route.id } }),
      done: t('proposals.accepted'),
    });
    if (decided) goBack();
  }

  return (
    <Screen
      title={t('proposals.title')}
      scrolls={false}
      footer={
        <Button
          kind="main"
          icon={Plus}
          label={t('proposals.addNew')}
          disabled={!online}
          onPress={() => router.replace(`/moderation/proposal/${id}/new`)}
        />
      }
    >
      <View className="gap-2 px-4 pb-3">
        {!online && <Banner icon={CloudOff} title={t('common.needsSignal')} />}
        <SearchField value={query} onChange={setQuery} />
      </View>

      <FoundRoutes
        routes={routes}
        search={query}
        header={
          <>
            <View className="gap-2 rounded-xl bg-well p-3">
              <View className="flex-row">
                <OwnRouteSummary route={proposal} />
              </View>
              {proposal.note !== null && (
                <Text selectable variant="small">
                  {proposal.note}
                </Text>
              )}
            </View>
            <Text variant="small" tone="faint">
              {t('proposals.intro')}
            </Text>
          </>
        }
        rowFor={(route) => (
          <RouteRow route={route} onPress={online ? () => void choose(route) : undefined} />
        )}
        empty={<Signpost icon={SearchX} title={t('ownRoutes.notListed')} />}
      />
    </Screen>
  );
}
