import { writeClockTime } from '@cengia/core/daylight';
import { takesLift } from '@cengia/core/plan';
import CableCar from 'lucide-react-native/icons/cable-car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { typedTime } from '@/src/lib/plan/typed';

import type { Planning } from './StageRow';
import { ValueRow } from './ValueRow';

export function LastLiftRow({ timetable, onChange }: Planning): ReactNode {
  const { t } = useTranslation();
  const { plan, daylight, to } = timetable;
  const lastLift = plan.lastLift === null ? '' : writeClockTime(plan.lastLift);

  return (
    <ValueRow
      icon={CableCar}
      title={t('plan.lastLift')}
      shown={lastLift || (to.kind !== 'hut' && takesLift(timetable) ? null : undefined)}
      fieldLabel={t('plan.localTime')}
      hint={t('plan.lastLiftHint')}
      text={lastLift}
      // A last lift at "4:30" means the afternoon, but that is for the member to say.
      schema={typedTime(t).refine(
        (time) => time === null || time > (daylight?.sunrise ?? 0),
        t('plan.fault.beforeSunrise'),
      )}
      choices={lastLift ? [{ label: t('plan.noLift'), value: null }] : []}
      onAnswer={(time) => onChange({ ...plan, lastLift: time })}
    />
  );
}
