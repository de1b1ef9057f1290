import { moderationApi } from '@cengia/core/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { QueueList } from './QueueList';
import { ReportedCard } from './ReportedCard';

export function ReportQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(moderationApi.queue, { query: {} });

  return (
    <QueueList
      query={query}
      keyOf={({ targetType, targetId }) => `${targetType}:${targetId}`}
      card={ReportedCard}
      empty={{ title: t('moderation.empty'), message: t('moderation.emptyMessage') }}
    />
  );
}
