import { type Daylight, type Outing, planDay } from '@cengia/core/daylight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Text } from '@/src/components/ui/Text';

import { DayBar } from './DayBar';
import { SunTimes } from './SunTimes';
import { Timetable } from './Timetable';
import { Verdict } from './Verdict';

interface Props {
  daylight: Daylight;
  outing: Outing | null;
}

export function PlanCard({ daylight, outing }: Props): ReactNode {
  const { t } = useTranslation();

  const plan = outing && planDay(daylight, outing);
  const schedule = plan?.verdict === 'unknown' ? null : plan;

  return (
    <Card className="mt-1">
      <Contours seed="daylight" />
      <View role="group" aria-label={t('daylight.title')} aria-live="polite" className="gap-0.5">
        <Text variant="label">{t('daylight.setOffBy')}</Text>
        <Verdict daylight={daylight} plan={plan} />
      </View>

      <DayBar daylight={daylight} legs={schedule?.legs ?? []} />
      <SunTimes daylight={daylight} />
      {schedule && <Timetable schedule={schedule} />}

      <Text variant="caption" tone="faint">
        {t('daylight.caveat')}
      </Text>
    </Card>
  );
}
