import { correctionApi } from '@cengia/core/corrections';
import { lineOfferApi } from '@cengia/core/lineOffers';
import { ownRouteApi } from '@cengia/core/ownRoutes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionCard } from '@/src/components/corrections/CorrectionCard';
import { ProposalCard } from '@/src/components/ownRoutes/ProposalCard';
import { OfferCard } from '@/src/components/recordings/OfferCard';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { QueueList } from './QueueList';

const QUEUES = ['facts', 'newRoutes', 'lines'] as const;
type Queue = (typeof QUEUES)[number];

function idOf({ id }: { id: string }): string {
  return id;
}

/** What members offer for the catalogue. Each queue says how much waits, so that none is missed. */
export function SuggestionQueues(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<Queue>('facts');

  const facts = useRemotePages(correctionApi.waiting, { query: {} });
  const newRoutes = useRemotePages(ownRouteApi.proposals, { query: {} });
  const lines = useRemotePages(lineOfferApi.waiting, { query: {} });

  function labelOf(each: Queue): string {
    const { data, hasNextPage } = { facts, newRoutes, lines }[each];
    const name = t(`moderation.queues.${each}`);

    return data?.items.length ? `${name} · ${data.items.length}${hasNextPage ? '+' : ''}` : name;
  }

  return (
    <>
      <View className="px-4 pb-3">
        <RadioChips
          label={t('moderation.tabs.corrections')}
          options={QUEUES}
          labelOf={labelOf}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'facts' && (
        <QueueList
          query={facts}
          keyOf={idOf}
          card={CorrectionCard}
          empty={{ title: t('corrections.empty'), message: t('corrections.emptyMessage') }}
        />
      )}
      {queue === 'newRoutes' && (
        <QueueList
          query={newRoutes}
          keyOf={idOf}
          card={ProposalCard}
          order={t('proposals.order')}
          empty={{ title: t('proposals.empty'), message: t('proposals.emptyMessage') }}
        />
      )}
      {queue === 'lines' && (
        <QueueList
          query={lines}
          keyOf={idOf}
          card={OfferCard}
          empty={{ title: t('lineOffers.empty'), message: t('lineOffers.emptyMessage') }}
        />
      )}
    </>
  );
}
