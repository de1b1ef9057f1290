import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/src/hooks/ui/useFormat';

import { Text } from './Text';

function Abbreviation({ of }: { of: string }): ReactNode {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      className="text-[10px] leading-[13px] tracking-[0.5px]"
    >
      {of.slice(0, 3)}
    </Text>
  );
}

interface Props {
  /** As much of `YYYY-MM-DD` as is known. */
  when: string;
  withWeekday?: boolean;
}

/** The day over its month. What is not known is a dash. */
export function DateStamp({ when, withWeekday }: Props): ReactNode {
  const format = useFormat();
  const [, month, day] = when.split('-');

  return (
    <View className="w-9 items-center">
      {withWeekday && <Abbreviation of={format.day(when, 'weekday')} />}
      <Text variant="figure" maxFontSizeMultiplier={1.3} className="text-[16px] leading-[19px]">
        {day ? Number(day) : '–'}
      </Text>
      {month && <Abbreviation of={format.month(Number(month))} />}
    </View>
  );
}
