import { localDay } from '@cengia/core/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import type { DayPickerProps } from '../services/dayPicker';

// Noon on the phone's own clock, which no change of the clocks moves to another day.
function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** A calendar in the page on iOS, and a dialog on Android. */
export function DayPicker(props: DayPickerProps): ReactNode {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      accessibilityLabel={props.label}
      accentColor={palette.pine}
      locale={i18n.language}
      value={noonOf(props.value)}
      minimumDate={props.earliest ? noonOf(props.earliest) : undefined}
      maximumDate={props.latest ? noonOf(props.latest) : undefined}
      onDismiss={props.onClose}
      onValueChange={(_event, date) => {
        if (isDialog) props.onClose();
        props.onPick(localDay(date));
      }}
    />
  );
}
