import type { Outing } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { calendarFile } from '@/src/lib/outings/calendar';
import { sayNotShared } from '@/src/store/toasts';

import { TellSomeoneButton } from './TellSomeoneButton';

/** Any narrower, two buttons with words would stand on each other and cover the outing. */
const ROOM_FOR_WORDS = 370;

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
  const { width, fontScale } = useWindowDimensions();

  const shareCalendar = (): Promise<void> =>
    share
      .file({
        name: `cengia-${outing.date}.ics`,
        mimeType: 'text/calendar',
        uti: 'com.apple.ical.ics',
        text: calendarFile(t, format, outing, timetable),
      })
      .catch(sayNotShared);

  const calendar = { icon: CalendarPlus, label: t('outings.calendar'), onPress: shareCalendar };

  return (
    <View className="flex-row items-center gap-2">
      <TellSomeoneButton className="shrink grow" timetable={timetable} party={partners} />
      {width / fontScale < ROOM_FOR_WORDS ? (
        <IconButton shape="square" {...calendar} />
      ) : (
        <Button className="grow" {...calendar} />
      )}
    </View>
  );
}
