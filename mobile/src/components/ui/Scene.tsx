import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { sceneColours, sceneMoods } from '@/src/theme/tokens';
import { useThemeName } from '@/src/theme/usePalette';
import { ridgePath } from '@/src/utils/terrain';

const LAYERS = [
  { peaks: 9, top: 22, bottom: 50 },
  { peaks: 7, top: 38, bottom: 60 },
  { peaks: 6, top: 53, bottom: 68 },
  { peaks: 4, top: 67, bottom: 76 },
];

export type SceneMood = keyof typeof sceneMoods;

/** Drawn mountains that fill their parent, where there is no photo. They show no real skyline. */
export function Scene({ seed, mood }: { seed: string; mood?: SceneMood }): ReactNode {
  const { sky, ridges } = (mood ? sceneMoods[mood] : sceneColours)[useThemeName()];
  const skyId = useId();

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky[0]} />
            <Stop offset="0.5" stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${skyId})`} />
        {LAYERS.map((layer, depth) => (
          <Path key={layer.top} d={ridgePath(seed + layer.top, layer)} fill={ridges[depth]} />
        ))}
      </Svg>
    </View>
  );
}
