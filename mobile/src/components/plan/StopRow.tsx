import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { diagramColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

interface Props {
  /** Padded to one length in all rows, which lines them up at any size of text. */
  time: string;
  label: string;
  place?: string;
  /** What leads on from it. The last stop has nothing. */
  onwards?: 'cable' | 'walk';
  /** Fills its dot, on a day that is under way. */
  isReached?: boolean;
  aside?: ReactNode;
  children?: ReactNode;
}

export function StopRow({ time, label, place, onwards, isReached, ...parts }: Props): ReactNode {
  const { contour } = usePalette();
  const backgroundColor = onwards === 'cable' ? diagramColours.cable : contour;

  return (
    <View role="listitem" className="flex-row gap-2.5">
      <Text variant="figure" maxFontSizeMultiplier={1.3} className="text-[15px] leading-[22px]">
        {time}
      </Text>

      <View aria-hidden className="w-3 items-center pt-[5px]">
        <View
          className={`h-3 w-3 rounded-full border-2 border-ink ${isReached ? 'bg-ink' : 'bg-card'}`}
        />
        {onwards && <View className="-mb-[5px] w-1 flex-1" style={{ backgroundColor }} />}
      </View>

      <View className={`flex-1 gap-0.5 ${onwards ? 'pb-2.5' : ''}`}>
        <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-0.5">
          <View className="shrink">
            <Text className="text-[15px] leading-[22px]">{label}</Text>
            {place !== undefined && (
              <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
                {place}
              </Text>
            )}
          </View>
          {parts.aside && (
            <View className="min-h-[22px] max-w-full justify-center">{parts.aside}</View>
          )}
        </View>
        {parts.children}
      </View>
    </View>
  );
}
