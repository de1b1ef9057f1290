import type { MonthCount } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

const TALLEST_BAR = 78;
const EMPTY_BAR = 2;

export function MonthlyChart({ months }: { months: MonthCount[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // At least four, so that a first climb is not drawn as a record month.
  const most = Math.max(4, ...months.map(({ count }) => count));

  return (
    <Card className="gap-2">
      <Text role="heading" variant="label">
        {t('profile.perMonth')}
      </Text>

      <View className="min-h-[118px] flex-row items-end gap-1.5">
        {months.every(({ count }) => count === 0) && (
          <Text variant="small" tone="faint" className="absolute inset-x-0 top-8 text-center">
            {t('profile.quietYear')}
          </Text>
        )}
        {months.map(({ month, count }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('profile.monthBar', { month: format.day(`${month}-01`, 'month'), count })}
            className="flex-1 items-center gap-0.5"
          >
            {count > 0 && (
              <Text variant="digits" allowFontScaling={false}>
                {count}
              </Text>
            )}
            <View
              className={`w-full rounded-t ${count > 0 ? 'bg-sky' : 'bg-line'}`}
              style={{ height: Math.max(EMPTY_BAR, (count / most) * TALLEST_BAR) }}
            />
            <Text variant="digits" tone="faint" allowFontScaling={false}>
              {format.day(`${month}-01`, 'monthInitial')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
