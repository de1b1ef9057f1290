import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/src/components/ui/Text';
import { Stage } from '@/src/components/welcome/pictures/Stage';

/** A wide `Stage`, which shows from -120 to 440 on any phone. */
export function Panorama(stage: { seed: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ aspectRatio: 2 }}>
      <Stage {...stage} />
    </View>
  );
}

/** One of a row of drawings of 100 by 120, over its caption. */
export function Panel({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 gap-1.5 pb-2">
      <View aria-hidden style={{ aspectRatio: 100 / 120 }}>
        <Svg width="100%" height="100%" viewBox="0 0 100 120">
          {children}
        </Svg>
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.1} className="text-center font-strong">
        {caption}
      </Text>
    </View>
  );
}
