import { lineOfferApi } from '@cengia/core/lineOffers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueList } from '@/src/components/moderation/QueueList';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { OfferCard } from './OfferCard';

export function OfferQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(lineOfferApi.waiting, { query: {} });

  return (
    <QueueList
      query={query}
      keyOf={({ id }) => id}
      card={OfferCard}
      empty={{ title: t('lineOffers.empty'), message: t('lineOffers.emptyMessage') }}
    />
  );
}
