import { localDay } from '@cengia/core/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DayPickerProps } from '@/src/lib/services/dayPicker';
import { usePalette } from '@/src/theme/usePalette';

interface Dates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// Noon on the phone's own clock, which no change of the clocks moves to another day.
function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

function datesOf({ value, earliest, latest }: DayPickerProps): Dates {
  return {
    value: noonOf(value),
    minimumDate: earliest ? noonOf(earliest) : undefined,
    maximumDate: latest ? noonOf(latest) : undefined,
  };
}

function CalendarInPage(props: DayPickerProps): ReactNode {
  const { i18n } = useTranslation();
  const palette = usePalette();

  return (
    <DateTimePicker
      {...datesOf(props)}
      mode="date"
      display="inline"
      accessibilityLabel={props.label}
      accentColor={palette.pine}
      locale={i18n.language}
      onValueChange={(_event, date) => props.onPick(localDay(date))}
    />
  );
}

/** Opened once: the library's component would reset a half-made choice at every render. */
function CalendarDialog(props: DayPickerProps): ReactNode {
  const dates = useEffectEvent(() => datesOf(props));
  const close = useEffectEvent((picked?: Date) => {
    props.onClose();
    if (picked) props.onPick(localDay(picked));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates(),
      mode: 'date',
      onValueChange: (_event, date) => close(date),
      onDismiss: () => close(),
      onError: () => close(),
    });

    // It rejects once the activity has gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);

  return null;
}

export const DayPicker = Platform.OS === 'android' ? CalendarDialog : CalendarInPage;
