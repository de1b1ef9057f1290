import { moderationApi, type ReportedItem, type Verdict } from '@cengia/core/moderation';
import { REPORT_REASONS } from '@cengia/core/reports';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Note } from '@/src/components/ui/Note';
import { Tag } from '@/src/components/ui/Tag';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useAge } from '@/src/hooks/time/useAge';
import { askToConfirm } from '@/src/store/confirmation';

import { ReportedContentView } from './ReportedContentView';

function ReasonTag({ reason, count }: ReportedItem['reasons'][number]): ReactNode {
  const { t } = useTranslation();
  const offered = REPORT_REASONS.find((code) => code === reason);
  const words = offered ? t(`reports.reasons.${offered}`) : reason;

  return <Tag label={count > 1 ? `${words} × ${count}` : words} />;
}

export function ReportedCard({ item }: { item: ReportedItem }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const routeName = useRouteName();
  const decide = useDecide();

  const { targetType, targetId, reportCount: count } = item;
  const kind = t(`moderation.kind.${targetType}`);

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

  return (
    <Card className="gap-2.5 pt-2.5">
      <MemberLink member={item.author} detail={`${kind} · ${routeName(item.routeId)}`} />
      <ReportedContentView content={item.content} />

      <Note
        icon={Flag}
        tone="rust"
        text={t('moderation.reports', { count, age: age(item.firstReportedAt) })}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {item.reasons.map((each) => (
          <ReasonTag key={each.reason} {...each} />
        ))}
      </View>
      {item.hidden && <Note icon={EyeOff} text={t('moderation.hiddenMeanwhile')} />}

      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button
          className="grow"
          label={t('moderation.dismiss')}
          onPress={() => sendVerdict('dismiss')}
        />
        <Button className="grow" kind="danger" label={t('moderation.hide')} onPress={hide} />
      </View>
    </Card>
  );
}
