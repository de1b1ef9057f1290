import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { Section } from './Section';

interface Props {
  label: string;
  value: string;
  onChange: (day: string) => void;
  /** The likely days, which are one tap. The calendar is for any other. */
  nearDays: { day: string; label: string }[];
  /** One more choice, which stands for no day at all. */
  noDay?: { label: string; selected: boolean; onPress: () => unknown };
  earliest?: string;
  latest?: string;
  error?: string;
}

export function DayField({
  value,
  onChange,
  nearDays,
  noDay,
  error,
  ...calendar
}: Props): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useServices();
  const format = useFormat();
  const [picking, setPicking] = useState(false);

  const hasDay = !noDay?.selected;
  const isOtherDay = hasDay && nearDays.every(({ day }) => day !== value);

  function choose(day: string): void {
    setPicking(false);
    onChange(day);
  }

  return (
    <Section title={calendar.label}>
      <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
        {nearDays.map(({ day, label }) => (
          <Chip
            key={day}
            role="radio"
            label={label}
            selected={hasDay && day === value}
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
        {noDay && <Chip {...noDay} role="radio" />}
      </View>

      {picking && (
        <DayPicker
          {...calendar}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
      <FieldError message={error} />
    </Section>
  );
}
