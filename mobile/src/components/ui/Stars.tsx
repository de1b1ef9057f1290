import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';

/** Round a star from its top point. */
const OUTLINE = 'l1.8 3.6 3.9.5-2.8 2.8.6 3.9-3.5-1.8-3.5 1.8.6-3.9-2.8-2.8 3.9-.5z';

const STARS = [7, 23, 39, 55, 71].map((middle) => `M${middle} 1.4${OUTLINE}`);

/** One drawing, which is less work for a list's row than five icons. */
export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const { rust } = usePalette();

  return (
    <View accessible role="img" aria-label={t('common.stars', { count: rating })}>
      <Svg width={78} height={14}>
        <Path d={STARS.slice(0, rating).join('')} fill={rust} />
        <Path
          d={STARS.join('')}
          fill="none"
          stroke={rust}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
