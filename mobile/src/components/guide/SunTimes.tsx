import { type Daylight, writeClockTime } from '@cengia/core/daylight';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function SunTimes({ daylight: { sunrise, sunset } }: { daylight: Daylight }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const columns = [
    { icon: Sunrise, label: t('daylight.sunrise'), value: writeClockTime(sunrise) },
    { icon: Sun, label: t('daylight.length'), value: format.minutes(sunset - sunrise) },
    { icon: Sunset, label: t('daylight.sunset'), value: writeClockTime(sunset) },
  ];

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
      {columns.map(({ icon, label, value }) => (
        <View key={label} role="group" aria-label={label}>
          <View className="flex-row items-center gap-1">
            <Icon as={icon} tone="rust" size={15} />
            <Text variant="small" className="font-figure">
              {value}
            </Text>
          </View>
          <Text variant="caption" tone="faint" className="pl-[19px]">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
