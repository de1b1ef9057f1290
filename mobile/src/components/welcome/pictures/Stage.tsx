import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Scene } from '@/src/components/ui/Scene';
import { palettes } from '@/src/theme/tokens';

/** A drawing of 320 by 280 that stands before mountains. Its ground must run on past both sides. */
export function Stage({ seed, children }: { seed: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Scene seed={seed} />
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 320 280" preserveAspectRatio="xMidYMax meet">
          {/* The sun, or the moon, for a phone that is tall enough to show this much sky. */}
          <Circle cx={70} cy={-112} r={19} fill={palettes.light.inverse} opacity={0.85} />
          {children}
        </Svg>
      </View>
    </>
  );
}
