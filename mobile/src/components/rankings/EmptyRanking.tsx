import type { Ranking } from '@cengia/core/rankings';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Signpost } from '@/src/components/ui/Signpost';

interface Props {
  ranking: Ranking;
  onEarlier: () => void;
}

export function EmptyRanking({ ranking, onEarlier }: Props): ReactNode {
  const { t } = useTranslation();
  const { period, ended, blockedCount } = ranking;

  if (blockedCount > 0) {
    return (
      <Signpost
        icon={Trophy}
        title={t('rankings.allBlocked')}
        message={t('rankings.allBlockedMessage')}
      >
        <Button label={t('blocks.title')} onPress={() => router.push('/blocked')} />
      </Signpost>
    );
  }

  if (ended) {
    return (
      <Signpost
        icon={Trophy}
        title={t(`rankings.quiet.${period}`)}
        message={t('rankings.quietMessage')}
      />
    );
  }

  return (
    <Signpost
      icon={Trophy}
      title={t(`rankings.empty.${period}`)}
      message={t('rankings.emptyMessage')}
    >
      <Button label={t(`rankings.lookBack.${period}`)} onPress={onEarlier} />
    </Signpost>
  );
}
