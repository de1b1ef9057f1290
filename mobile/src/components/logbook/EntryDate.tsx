import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

/** The day over its month. What is not known is a dash. */
export function EntryDate({ when }: { when: string }): ReactNode {
  const format = useFormat();
  const [, month, day] = when.split('-');

  return (
    <View className="w-9 items-center">
      <Text variant="figure" maxFontSizeMultiplier={1.3} className="text-[16px] leading-[19px]">
        {day ? Number(day) : '–'}
      </Text>
      {month && (
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="text-[10px] leading-[13px] tracking-[0.5px]"
        >
          {format.month(Number(month)).slice(0, 3)}
        </Text>
      )}
    </View>
  );
}
