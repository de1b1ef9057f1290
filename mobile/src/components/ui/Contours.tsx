import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';
import { contourPath } from '@/src/utils/terrain';

/** Contour rings in the top right corner of a hero card. */
export function Contours({ seed }: { seed: string }): ReactNode {
  const { contour } = usePalette();
  const path = contourPath(seed, 11, 15);

  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={230} height={210} viewBox="-205 -8 230 210">
        <Path d={path} fill="none" stroke={contour} strokeOpacity={0.2} strokeWidth={1.2} />
      </Svg>
    </View>
  );
}
