import { MINUTE_MS, writeClockTime } from '@cengia/core/daylight';
import type { Progress } from '@cengia/core/underway';
import { shortName } from '@cengia/core/wording';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import type { Underway } from '@/src/hooks/day/useRunningDay';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { goBack } from '@/src/utils/goBack';

interface Props extends Underway {
  progress: Progress;
  now: number;
}

export function DayHeader({ day, progress: { stops, route }, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const minutes = Math.max(Math.floor((now - Number(day.marks[0])) / MINUTE_MS), 0);

  return (
    <View className="flex-row items-center gap-2.5">
      <IconButton icon={ChevronDown} label={t('day.hide')} onPress={goBack} />
      <View className="flex-1">
        <Text role="heading" variant="name" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {shortName(route.name)}
        </Text>
        <Text variant="digits" tone="faint" maxFontSizeMultiplier={1.3}>
          {t('day.since', {
            time: writeClockTime(Number(stops[0]?.time)),
            ago: format.minutes(minutes),
          })}
        </Text>
      </View>
      <EmergencyButton />
    </View>
  );
}
