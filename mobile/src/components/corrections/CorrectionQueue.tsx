import { correctionApi } from '@cengia/core/corrections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemotePages } from '../../hooks/useRemote';
import { QueueList } from '../moderation/QueueList';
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
