import { OPEN_RANGE, type Range, type RangeFigure } from '@cengia/core/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { FieldError } from '@/src/components/ui/FieldError';
import { LARGEST_SCALE, Text } from '@/src/components/ui/Text';
import { describeRange } from '@/src/hooks/search/useFilterSummaries';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { changeFilters, useFinder } from '@/src/store/finder';
import { usePalette } from '@/src/theme/usePalette';

const ENDS = ['min', 'max'] as const;
const MAX_DIGITS = 4;

const USUAL_RANGES: Record<RangeFigure, Range[]> = {
  dayMin: [
    { min: null, max: 180 },
    { min: null, max: 240 },
    { min: null, max: 300 },
    { min: null, max: 420 },
    { min: 420, max: null },
  ],
  approachMin: [
    { min: null, max: 15 },
    { min: null, max: 30 },
    { min: null, max: 60 },
    { min: null, max: 120 },
  ],
  gainM: [
    { min: null, max: 200 },
    { min: null, max: 400 },
    { min: null, max: 800 },
    { min: 500, max: null },
  ],
  altMaxM: [
    { min: null, max: 1500 },
    { min: null, max: 2500 },
    { min: 2500, max: null },
  ],
};

/** Reads the digits alone, so that a pasted "2.500 m" is 2500. */
function digitsIn(text: string): number | null {
  const digits = text.replace(/\D/g, '').slice(0, MAX_DIGITS);

  return digits === '' ? null : Number(digits);
}

export function RangeChoices({ figure }: { figure: RangeFigure }): ReactNode {
  const format = useFormat();
  const range = useFinder(({ filters }) => filters[figure]);

  return (
    <View className="flex-row flex-wrap gap-1">
      {USUAL_RANGES[figure].map((usual) => {
        const label = describeRange(figure, usual, format) ?? '';
        const selected = usual.min === range.min && usual.max === range.max;

        return (
          <Chip
            key={label}
            label={label}
            selected={selected}
            onPress={() => changeFilters({ [figure]: selected ? OPEN_RANGE : usual })}
          />
        );
      })}
    </View>
  );
}

/** The usual ranges of a height, and fields for any other. */
export function RangeFields({ figure }: { figure: 'gainM' | 'altMaxM' }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const range = useFinder(({ filters }) => filters[figure]);

  const change = (to: Range): void => changeFilters({ [figure]: to });
  const backwards = (range.min ?? 0) > (range.max ?? Infinity);

  return (
    <View className="gap-2">
      <RangeChoices figure={figure} />

      <View className="flex-row gap-2">
        {ENDS.map((end) => (
          <View key={end} className="flex-1 gap-1">
            <Text variant="caption" tone="faint">{`${t(`search.${end}`)} (m)`}</Text>
            <TextInput
              aria-label={`${t(`search.filter.${figure}`)}: ${t(`search.${end}`)}`}
              className="min-h-11 rounded-xl border border-line bg-card px-3.5 py-2 font-digits text-[16px] text-ink outline-none focus:border-pine"
              inputMode="numeric"
              placeholder={t('search.anyFigure')}
              maxFontSizeMultiplier={LARGEST_SCALE}
              placeholderTextColor={palette.faint}
              value={String(range[end] ?? '')}
              onChangeText={(text) => change({ ...range, [end]: digitsIn(text) })}
            />
          </View>
        ))}
      </View>

      {backwards && <FieldError message={t('search.backwards')} />}
    </View>
  );
}
