import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Palette } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';
import { ridgePath } from '@/src/utils/terrain';

const LAYERS = [
  { peaks: 9, top: 0, bottom: 45 },
  { peaks: 6, top: 30, bottom: 65 },
  { peaks: 4, top: 58, bottom: 80 },
];

interface Props {
  seed: string;
  colour?: keyof Palette;
}

/** A layered ridge along the bottom of a hero card. Give the card `pb-12` to keep text off it. */
export function Ridge({ seed, colour = 'contour' }: Props): ReactNode {
  const fill = usePalette()[colour];

  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0 h-11">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {LAYERS.map((layer) => (
          <Path key={layer.top} d={ridgePath(seed + layer.top, layer)} fill={fill} opacity={0.16} />
        ))}
      </Svg>
    </View>
  );
}
