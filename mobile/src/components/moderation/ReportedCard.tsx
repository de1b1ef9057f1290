import { moderationApi, type ReportedItem, type Verdict } from '@cengia/core/moderation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useAge } from '@/src/hooks/time/useAge';
import { askToConfirm } from '@/src/store/confirmation';

import { JudgedCard } from './JudgedCard';

export function ReportedCard({ item }: { item: ReportedItem }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const decide = useDecide();

  const { targetType, targetId, reportCount: count } = item;

  function sendVerdict(action: Verdict['action']): Promise<boolean> {
    const body = { targetType, targetId, action, onlyIfOpen: true };

    return decide({
      request: (call) => call(moderationApi.decide, { body }),
      done: t(`moderation.done.${action}`),
    });
  }

  async function hide(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('moderation.hideTitle'),
      message: t('moderation.hideMessage'),
      confirmLabel: t('moderation.hide'),
      destructive: true,
    });

    if (confirmed) await sendVerdict('hide');
  }

  const reports = t('moderation.reports', { count, age: age(item.firstReportedAt) });

  return (
    <JudgedCard item={item} standing={<Note icon={Flag} tone="rust" text={reports} />}>
      {item.hidden && <Note icon={EyeOff} text={t('moderation.hiddenMeanwhile')} />}

      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button
          className="grow"
          label={t('moderation.dismiss')}
          onPress={() => sendVerdict('dismiss')}
        />
        <Button className="grow" kind="danger" label={t('moderation.hide')} onPress={hide} />
      </View>
    </JudgedCard>
  );
}
