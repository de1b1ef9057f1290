import type { LogbookYear } from '@cengia/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function YearHeading({ year, entries, gainM, perGrade }: LogbookYear): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hardest = perGrade.at(-1)?.grade;

  const totals = [
    t('logbook.climbs', { count: entries.length }),
    gainM > 0 && format.metres(gainM),
    hardest && t('logbook.upTo', { grade: hardest }),
  ];

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text role="heading" variant="heading" className="text-[20px]">
        {year ?? t('logbook.undated')}
      </Text>
      <Text variant="digits" tone="faint">
        {totals.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
