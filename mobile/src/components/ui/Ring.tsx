import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const STROKE = 3.5;

interface Props {
  /** From 0 to 1. */
  share: number;
  tone: Tone;
  size?: number;
  children?: ReactNode;
}

/** Progress around an icon or a number. Say the same in words nearby. */
export function Ring({ share, tone, size = 54, children }: Props): ReactNode {
  const palette = usePalette();
  const r = (size - STROKE) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, fill: 'none', strokeWidth: STROKE };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.line} />
          <Circle {...circle} stroke={palette[tone]} strokeDasharray={[length * share, length]} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
