import { ownRouteApi, type Proposal } from '@cengia/core/ownRoutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { QueueList } from '@/src/components/moderation/QueueList';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { OwnRouteSummary } from './OwnRouteRow';

function ProposalCard({ item }: { item: Proposal }): ReactNode {
  const { t } = useTranslation();
  const decide = useDecide();
  const params = { id: item.id };

  function decline(): Promise<boolean> {
    return decide({
      request: (call) => call(ownRouteApi.decide, { params, body: { routeId: null } }),
      done: t('proposals.declined'),
    });
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row">
        <OwnRouteSummary route={item} />
      </View>
      <View className="flex-row">
        <MemberLink member={item.author} />
      </View>
      {item.note !== null && <Text selectable>{item.note}</Text>}

      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button className="grow" label={t('corrections.decline')} onPress={decline} />
        <Button
          className="grow"
          kind="main"
          label={t('corrections.accept')}
          onPress={() => router.push(`/moderation/proposal/${item.id}`)}
        />
      </View>
    </Card>
  );
}

export function ProposalQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(ownRouteApi.proposals, { query: {} });

  return (
    <QueueList
      query={query}
      keyOf={({ id }) => id}
      card={ProposalCard}
      order={t('proposals.order')}
      empty={{ title: t('proposals.empty'), message: t('proposals.emptyMessage') }}
    />
  );
}
