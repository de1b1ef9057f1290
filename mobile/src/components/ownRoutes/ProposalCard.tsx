import { ownRouteApi, type Proposal } from '@cengia/core/ownRoutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuggestionCard } from '@/src/components/moderation/SuggestionCard';
import { useDecide } from '@/src/hooks/moderation/useModeration';

import { OwnRouteSummary } from './OwnRouteRow';

export function ProposalCard({ item }: { item: Proposal }): ReactNode {
  const { t } = useTranslation();
  const decide = useDecide();
  const params = { id: item.id };

  function decline(): Promise<boolean> {
    return decide({
      request: (call) => call(ownRouteApi.decide, { params, body: { routeId: null } }),
      done: t('proposals.declined'),
    });
  }

  const accept = (): void => router.push(`/moderation/proposal/${item.id}`);

  return (
    <SuggestionCard
      item={{ author: item.author, note: item.note }}
      onAnswer={(status) => (status === 'accepted' ? accept() : decline())}
    >
      <View className="flex-row">
        <OwnRouteSummary route={item} />
      </View>
    </SuggestionCard>
  );
}
