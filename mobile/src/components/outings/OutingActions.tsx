import type { Outing } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { calendarFile } from '@/src/lib/outings/calendar';
import { sayNotShared } from '@/src/store/toasts';

import { TellSomeoneButton } from './TellSomeoneButton';

interface Props {
  outing: Outing;
  timetable: Timetable;
  partners: string[];
}

/** What is done before the day. */
export function OutingActions({ outing, timetable, partners }: Props): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const format = useFormat();

  const shareCalendar = (): Promise<void> =>
    share
      .file({
        name: `cengia-${outing.date}.ics`,
        mimeType: 'text/calendar',
        uti: 'com.apple.ical.ics',
        text: calendarFile(t, format, outing, timetable),
      })
      .catch(sayNotShared);

  return (
    <View className="flex-row flex-wrap gap-2">
      <TellSomeoneButton className="grow" timetable={timetable} party={partners} />
      <Button
        className="grow"
        icon={CalendarPlus}
        label={t('outings.calendar')}
        onPress={shareCalendar}
      />
    </View>
  );
}
