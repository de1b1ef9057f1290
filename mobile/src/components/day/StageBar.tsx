import type { Progress } from '@cengia/core/underway';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import type { Underway } from '@/src/hooks/day/useRunningDay';
import { legText } from '@/src/lib/i18n/planText';

/** Enough to show which stage has just begun. */
const LEAST_SHARE = 0.06;

export function StageBar({
  day,
  timetable,
  progress,
}: Underway & { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { legs, routes } = timetable;

  const present = progress.next - 1;
  const labels = legs.map((leg) => legText(t, timetable, leg).label);
  const position = t('day.stageOf', {
    stage: labels[present],
    number: progress.next,
    total: legs.length,
  });

  function shareOf(index: number): number {
    if (index === present) return Math.max(progress.share, LEAST_SHARE);

    return index < day.marks.length - 1 ? 1 : 0;
  }

  return (
    <View accessible role="img" aria-label={position} className="gap-1">
      <View className="flex-row gap-1.5">
        {legs.map(({ name, routeId }, index) => (
          <View key={name + routeId} className="flex-1 gap-1">
            <View className="h-1.5 overflow-hidden rounded-full bg-line">
              <View
                className="h-1.5 rounded-full bg-pine"
                style={{ width: `${shareOf(index) * 100}%` }}
              />
            </View>
            {routes.length === 1 && (
              <Text
                variant="label"
                tone={index === present ? 'ink' : 'faint'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {labels[index]}
              </Text>
            )}
          </View>
        ))}
      </View>

      {routes.length > 1 && (
        <Text variant="label" tone="ink" maxFontSizeMultiplier={1.3}>
          {position}
        </Text>
      )}
    </View>
  );
}
