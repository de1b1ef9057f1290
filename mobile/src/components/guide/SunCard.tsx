import { daylightAt, sunOnWall } from '@cengia/core/daylight';
import type { Route } from '@cengia/core/routes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { sunText } from '@/src/lib/i18n/sunText';

import { SunChart } from './SunChart';
import { SunTimes } from './SunTimes';

/** The daylight of any day, and about when the cable then has sun. */
export function SunCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useServices();
  const format = useFormat();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const [picking, setPicking] = useState(false);

  const day = picked ?? today;
  const sun = sunOnWall(route, day);
  const daylight = daylightAt(route, day);
  if (!daylight) return null;

  const dayText = format.day(day, 'withWeekday');

  return (
    <Card className="gap-1.5">
      <View className="-my-3 flex-row items-center gap-2">
        <Text role="heading" variant="label" className="flex-1 py-3">
          {t(sun ? 'guide.sun.title' : 'daylight.length')}
        </Text>
        <Touch
          aria-label={t('guide.sun.changeDay', { day: dayText })}
          aria-expanded={picking}
          className="min-h-11 flex-row items-center gap-1"
          onPress={() => setPicking(!picking)}
        >
          <Text variant="smallStrong" tone="pine">
            {dayText}
          </Text>
          <Icon as={ChevronDown} tone="pine" size={16} />
        </Touch>
      </View>

      {picking && (
        <DayPicker
          label={t('daylight.day')}
          value={day}
          onPick={setPicked}
          onClose={() => setPicking(false)}
        />
      )}

      {sun && (
        <>
          <Text aria-live="polite">{sunText(t, sun)}</Text>
          <SunChart sun={sun} />
        </>
      )}
      <SunTimes daylight={daylight} />
      <Text variant="caption" tone="faint">
        {t('daylight.localTime')}
        {sun && ` ${t(sun.fine ? 'guide.sun.fine' : 'guide.sun.coarse')}`}
      </Text>
    </Card>
  );
}
