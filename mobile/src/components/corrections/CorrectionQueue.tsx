import { correctionApi } from '@cengia/core/corrections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueList } from '@/src/components/moderation/QueueList';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { CorrectionCard } from './CorrectionCard';

export function CorrectionQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(correctionApi.waiting, { query: {} });

  return (
    <QueueList
      query={query}
      keyOf={({ id }) => id}
      card={CorrectionCard}
      empty={{ title: t('corrections.empty'), message: t('corrections.emptyMessage') }}
    />
  );
}
