import { type LogbookYear, yearsInARow } from '@cengia/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { gradeColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const TALLEST_BAR = 76;
const EMPTY_BAR = 2;

/** How many years' names, and how many counts, fit side by side on the narrowest phone. */
const NAMED_YEARS = 10;
const COUNTED_YEARS = 14;

export function YearChart({ years }: { years: LogbookYear[] }): ReactNode {
  const { t } = useTranslation();
  const { contour } = usePalette();
  const bars = yearsInARow(years);
  if (bars.length === 0) return null;

  // At least four, so that a first climb is not drawn as a record year.
  const most = Math.max(4, ...bars.map(({ entries }) => entries.length));
  const step = Math.ceil(bars.length / NAMED_YEARS);

  function spoken({ year, entries, perGrade }: LogbookYear): string {
    const graded = perGrade.flatMap(({ grade, count }) => (grade ? `${count} × K${grade}` : []));

    return [`${year}: ${t('logbook.climbs', { count: entries.length })}`, ...graded].join(', ');
  }

  return (
    <Card className="gap-2 pb-2.5">
      <Text role="heading" variant="label">
        {t('logbook.perYear')}
      </Text>

      <View className={`min-h-[97px] flex-row items-end ${step === 1 ? 'gap-1.5' : 'gap-0.5'}`}>
        {bars.map((bar, index) => (
          <View
            key={bar.year}
            accessible
            role="img"
            aria-label={spoken(bar)}
            className="flex-1 items-center gap-1"
          >
            {bars.length <= COUNTED_YEARS && bar.entries.length > 0 && (
              <Text
                variant="digits"
                allowFontScaling={false}
                className="-mb-1 w-8 text-center text-[11px]"
              >
                {bar.entries.length}
              </Text>
            )}
            <View
              className={`w-full max-w-10 flex-col-reverse gap-px ${bar.entries.length === 0 ? 'bg-line' : ''}`}
              style={{
                height: Math.max(
                  EMPTY_BAR * (bar.perGrade.length + 1),
                  (bar.entries.length / most) * TALLEST_BAR,
                ),
              }}
            >
              {bar.perGrade.map(({ grade, count }) => (
                <View
                  key={grade ?? 0}
                  className="rounded-sm"
                  style={{
                    flex: count,
                    backgroundColor: grade ? gradeColours[grade].fill : contour,
                  }}
                />
              ))}
            </View>
            <Text
              variant="digits"
              tone="faint"
              allowFontScaling={false}
              className="h-[17px] w-7 text-center text-[11px]"
            >
              {(bars.length - 1 - index) % step === 0 && `’${String(bar.year).slice(2)}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
