import { EARLIEST_CLIMB } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';

interface Props {
  value: string;
  onChange: (day: string) => void;
  earliest?: string;
  error?: string;
}

/** Today and yesterday are one tap. The calendar is for any earlier day. */
export function PastDayField({
  value,
  onChange,
  earliest = EARLIEST_CLIMB,
  error,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useServices();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  const nearDays = [
    { day: today, label: t('common.today') },
    { day: shiftDay(today, -1), label: t('common.yesterday') },
  ];
  const isOtherDay = nearDays.every(({ day }) => day !== value);

  function choose(day: string): void {
    setPicking(false);
    onChange(day);
  }

  return (
    <Section title={t('logbook.date')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
        {nearDays.map(({ day, label }) => (
          <Chip
            key={day}
            role="radio"
            label={label}
            selected={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          role="radio"
          icon={Calendar}
          label={isOtherDay ? format.day(value) : t('common.otherDay')}
          selected={isOtherDay}
          onPress={() => setPicking(!picking)}
        />
      </View>

      {picking && (
        <DayPicker
          label={t('logbook.date')}
          value={value}
          earliest={earliest}
          latest={today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
      <FieldError message={error} />
    </Section>
  );
}
