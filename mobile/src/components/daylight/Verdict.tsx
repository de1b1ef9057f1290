import {
  type Daylight,
  type DayPlan,
  hasPassed,
  type Schedule,
  writeClockTime,
} from '@cengia/core/daylight';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useNow } from '@/src/hooks/time/useNow';
import { useFormat } from '@/src/hooks/ui/useFormat';

function StartTime({ daylight, plan }: { daylight: Daylight; plan: Schedule }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const passed = hasPassed(plan.start, daylight, useNow());

  return (
    <>
      <Text variant="figure" tone={passed ? 'alarm' : 'ink'} className="text-[40px] leading-[48px]">
        {writeClockTime(plan.start)}
      </Text>
      {passed && <Note icon={TriangleAlert} tone="alarm" text={t('daylight.passed')} />}
      <Text variant="small">
        {t(`daylight.leaves.${plan.limit}`, {
          margin: format.minutes(plan.margin),
          time: writeClockTime(plan.deadline),
        })}
      </Text>
    </>
  );
}

interface Props {
  daylight: Daylight;
  /** Null while a field cannot be read. */
  plan: DayPlan | null;
}

export function Verdict({ daylight, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  if (!plan || plan.verdict === 'unknown') {
    const stages = plan?.missing.map((stage) => t(`daylight.stage.${stage}`)).join(', ');

    return (
      <>
        <Text variant="heading">{t('daylight.noTime')}</Text>
        <Text variant="small">
          {plan ? t('daylight.missing', { stages }) : t('daylight.unreadable')}
        </Text>
      </>
    );
  }

  if (plan.verdict === 'fits') return <StartTime daylight={daylight} plan={plan} />;

  return (
    <>
      <Text variant="heading" tone="alarm">
        {t('daylight.tooShort')}
      </Text>
      <Text variant="small">
        {t(`daylight.lacks.${plan.limit}`, { time: format.minutes(daylight.sunrise - plan.start) })}
      </Text>
    </>
  );
}
