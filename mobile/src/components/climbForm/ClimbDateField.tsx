import { type ClimbDate, climbDate } from '@cengia/core/checkins';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PastDayField } from '@/src/components/ui/PastDayField';
import { useToday } from '@/src/hooks/time/useToday';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

import { RoughDate } from './RoughDate';

/** A day, or for a climb that is only roughly remembered, its month, its year or nothing. */
export function ClimbDateField({ control }: { control: ClimbControl }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const precision = useController({ control, name: 'datePrecision' }).field;
  const isRough = precision.value !== 'day';

  function change(next: ClimbDate): void {
    precision.onChange(next.datePrecision);
    date.onChange(next.date);
  }

  return (
    <>
      <PastDayField
        value={date.value}
        onChange={(day) => change(climbDate(day, 'day'))}
        noDay={{
          label: t('checkInForm.notSure'),
          selected: isRough,
          onPress: () => isRough || change(climbDate(today, 'unknown')),
        }}
        error={fieldState.error?.message}
      />
      {isRough && (
        <RoughDate value={{ date: date.value, datePrecision: precision.value }} onChange={change} />
      )}
    </>
  );
}
