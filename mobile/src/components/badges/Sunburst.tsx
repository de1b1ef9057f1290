import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';

const SPAN = 140;
const RAY = 'M0 -18 L2.6 -28 L0 -50 L-2.6 -28 Z';
const ANGLES = Array.from({ length: 18 }, (_, index) => index * 20);

/** Its child springs into place, while rays spread and turn behind it. */
export function Sunburst({ children }: { children: ReactNode }): ReactNode {
  const { rust } = usePalette();
  const spread = useSharedValue(0);
  const size = useSharedValue(0.3);

  useEffect(() => {
    spread.set(withTiming(1, { duration: 2200, easing: Easing.out(Easing.cubic) }));
    size.set(withSpring(1, { duration: 700, dampingRatio: 0.45 }));
  }, [spread, size]);

  const rays = useAnimatedStyle(() => ({
    transform: [{ scale: spread.get() }, { rotate: `${spread.get() * 70}deg` }],
  }));
  const centre = useAnimatedStyle(() => ({ transform: [{ scale: size.get() }] }));

  return (
    <View aria-hidden className="items-center justify-center">
      <View className="absolute">
        <Animated.View style={rays}>
          <Svg width={SPAN} height={SPAN} viewBox="-50 -50 100 100">
            {ANGLES.map((angle) => (
              <Path key={angle} d={RAY} transform={`rotate(${angle})`} fill={rust} opacity={0.16} />
            ))}
          </Svg>
        </Animated.View>
      </View>
      <Animated.View style={centre}>{children}</Animated.View>
    </View>
  );
}
