import { type Schedule, writeClockTime } from '@cengia/core/daylight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { stageColours } from './stageColours';

/** When each stage begins, and how its time was understood. A day that is too short has no times. */
export function Timetable({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View role="list" className="gap-1">
      {schedule.legs.map(({ stage, from, minutes }) => (
        <View key={stage} role="listitem" className="flex-row items-center gap-2.5">
          <View className={`h-2.5 w-2.5 rounded-sm ${stageColours[stage]}`} />
          {schedule.verdict === 'fits' && (
            <Text variant="small" className="font-figure">
              {writeClockTime(from)}
            </Text>
          )}
          <Text variant="small" className="flex-1">
            {t(`daylight.stage.${stage}`)}
          </Text>
          <Text variant="digits" tone="faint">
            {format.minutes(minutes)}
          </Text>
        </View>
      ))}
    </View>
  );
}
