import { EARLIEST_CLIMB } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/hooks/time/useToday';

import { DayField } from './DayField';

type Props = Omit<ComponentProps<typeof DayField>, 'label' | 'nearDays' | 'latest'>;

/** Today and yesterday are one tap. The calendar is for any earlier day. */
export function PastDayField({ earliest = EARLIEST_CLIMB, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <DayField
      {...field}
      label={t('logbook.date')}
      nearDays={[
        { day: today, label: t('common.today') },
        { day: shiftDay(today, -1), label: t('common.yesterday') },
      ]}
      earliest={earliest}
      latest={today}
    />
  );
}
