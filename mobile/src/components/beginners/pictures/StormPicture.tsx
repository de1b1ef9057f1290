import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useRock } from '@/src/components/welcome/pictures/useRock';
import { gradeColours, palettes, sceneColours } from '@/src/theme/tokens';

import { Panorama } from './frames';
import { Cable } from './ironwork';

const PEAK = 'M10 280 L70 232 L96 226 L128 178 L150 172 L182 132 L222 186 L252 200 L330 280 Z';
const SHADED_FACE = 'M182 132 L222 186 L252 200 L330 280 H206 L218 238 L194 196 Z';
const CLOUD =
  'M44 66 a24 24 0 0 1 8 -46 a44 44 0 0 1 76 -22 H270 a34 34 0 0 1 50 22 a24 24 0 0 1 6 46 Z';
const FAR_CLOUD = 'M-140 44 V-10 H460 V36 H400 a30 30 0 0 1 -50 10 H-20 a36 36 0 0 1 -60 -2 Z';
const BOLT = 'M196 52 L168 98 H186 L180 136 L216 86 H197 L216 52 Z';
const RAIN = [50, 76, 102, 128, 262, 288, 314].map((x) => `M${x} 76 l-22 70`).join(' ');

/** Lightning strikes the summit that a cable leads to. Nobody is on it. */
export function StormPicture(): ReactNode {
  const { lit, shade } = useRock();
  const { faint, inverse } = palettes.light;

  return (
    <Panorama seed="the storm">
      <Rect x={-300} width={920} height={280} fill={sceneColours.dark.sky[0]} opacity={0.45} />
      <Path d={PEAK} fill={lit} />
      <Path d={SHADED_FACE} fill={shade} />
      <Cable
        anchors={[
          [96, 274],
          [124, 238],
          [152, 214],
          [164, 180],
          [181, 148],
        ]}
      />

      <Path d={RAIN} stroke={inverse} strokeOpacity={0.5} strokeWidth={2} strokeDasharray="12 10" />
      <Path d={FAR_CLOUD} fill={faint} />
      <Path d={CLOUD} fill={palettes.dark.line} />
      <Path d={BOLT} fill={gradeColours[3].fill} />
    </Panorama>
  );
}
