import { type HiddenItem, moderationApi } from '@cengia/core/moderation';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useRemotePages } from '@/src/hooks/remote/useRemote';
import { useAge } from '@/src/hooks/time/useAge';

import { JudgedCard } from './JudgedCard';
import { QueueList } from './QueueList';

function HiddenCard({ item }: { item: HiddenItem }): ReactNode {
  const { t } = useTranslation();
  const age = useAge()(item.hiddenAt);
  const decide = useDecide();
  const { targetType, targetId } = item;

  function showAgain(): Promise<boolean> {
    return decide({
      request: (call) =>
        call(moderationApi.decide, { body: { targetType, targetId, action: 'dismiss' } }),
      done: t('moderation.hidden.shownAgain'),
    });
  }

  return (
    <JudgedCard
      item={item}
      standing={<Note icon={EyeOff} text={t('moderation.hidden.since', { age })} />}
    >
      <Button icon={Eye} label={t('moderation.hidden.showAgain')} onPress={showAgain} />
    </JudgedCard>
  );
}

export function HiddenList(): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(moderationApi.hidden, { query: {} });

  return (
    <QueueList
      query={query}
      keyOf={({ targetType, targetId }) => `${targetType}:${targetId}`}
      card={HiddenCard}
      order={t('moderation.hidden.order')}
      empty={{ title: t('moderation.hidden.empty'), message: t('moderation.hidden.emptyMessage') }}
    />
  );
}
