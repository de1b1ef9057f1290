import { endOf, markNext, undone } from '@cengia/core/underway';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CableCar from 'lucide-react-native/icons/cable-car';
import Car from 'lucide-react-native/icons/car';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { type Underway, useKeepDay } from '@/src/hooks/day/useRunningDay';
import { shadows } from '@/src/theme/tokens';

/** A glove often taps twice, which must not skip or undo two stages. */
const REST_MS = 700;

const ICONS = { start: Link, exit: Flag, car: Car, lift: CableCar, hut: House, elsewhere: MapPin };

export function MarkButtons({ day, timetable, next }: Underway & { next: number }): ReactNode {
  const { t } = useTranslation();
  const keep = useKeepDay();
  const isResting = useDebounce(next, REST_MS)[0] !== next;

  const stop = timetable.stops[next]?.name;
  const goal = stop === 'start' || stop === 'exit' ? stop : endOf(day, timetable).kind;
  const before = undone(day);

  function mark(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    void keep(markNext(day, timetable, Date.now()));
  }

  return (
    <View className="gap-1 px-4 py-2">
      <Touch
        className="min-h-[68px] flex-row items-center justify-center gap-2.5 rounded-2xl bg-pine px-4 py-2"
        style={shadows.action}
        disabled={isResting}
        onPress={mark}
      >
        <Icon as={ICONS[goal]} tone="inverse" size={22} />
        <Text variant="heading" tone="inverse" className="shrink text-center text-[20px]">
          {t(`day.mark.${goal}`)}
        </Text>
      </Touch>

      <View className="flex-row flex-wrap">
        {before && (
          <Button
            kind="quiet"
            className="grow"
            icon={Undo2}
            label={t('day.undo')}
            disabled={isResting}
            onPress={() => keep(before)}
          />
        )}
        {stop !== 'to' && (
          <Button
            kind="quiet"
            className="grow"
            label={t('day.turnBack')}
            disabled={isResting}
            onPress={() => keep({ ...day, turnedBackAt: Date.now() })}
          />
        )}
      </View>
    </View>
  );
}
