import type { Period, Ranking, SubjectType } from '@cengia/core/rankings';
import type { Format } from '@cengia/core/wording';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useFormat } from '@/src/hooks/ui/useFormat';

function datesOf({ period, firstDay, lastDay }: Period, format: Format): string {
  if (period === 'month') return format.day(firstDay, 'month');

  return `${format.day(firstDay, 'dayAndMonth')} – ${format.day(lastDay, 'dayAndMonth')}`;
}

interface Props {
  period: Period['period'];
  type: SubjectType;
  ranking?: Ranking;
  onEarlier: () => void;
  onLater?: () => void;
}

/** The ranking's dates and what it counts, with the way to earlier periods and back. */
export function PeriodBar({ period, type, ranking, onEarlier, onLater }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const format = useFormat();

  // With no dates there is nowhere to step to. Its room is kept while they may be about to come.
  if (!ranking && !onLater) return <View className={online ? 'h-14' : 'h-3'} />;

  return (
    <View className="-mr-2.5 flex-row items-center py-1.5">
      <View className="flex-1">
        {ranking && (
          <>
            <Text role="heading" variant="smallStrong">
              {datesOf(ranking, format)}
            </Text>
            <Text variant="label">
              {t(`rankings.${ranking.ended ? 'ended' : 'running'}.${type}`)}
            </Text>
          </>
        )}
      </View>

      <IconButton
        shape="bare"
        icon={ChevronLeft}
        label={t(`rankings.earlier.${period}`)}
        disabled={!ranking}
        onPress={onEarlier}
      />
      <IconButton
        shape="bare"
        icon={ChevronRight}
        label={t(`rankings.later.${period}`)}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </View>
  );
}
