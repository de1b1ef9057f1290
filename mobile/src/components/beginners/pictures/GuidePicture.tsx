import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { Climber } from '@/src/components/welcome/pictures/Climber';
import { useRock } from '@/src/components/welcome/pictures/useRock';
import { gradeColours } from '@/src/theme/tokens';

import { Panorama } from './frames';
import { Cable } from './ironwork';

const WALL = 'M-30 280 L-8 226 L6 160 L44 118 L52 60 L96 22 L104 0 H620 V280 Z';
const BELOW_LEDGE = 'M-30 280 L-22 262 L120 250 L220 222 L330 200 L620 170 V280 Z';
const STRATA = 'M44 118 L170 96 M52 60 L230 36 L620 10 M230 36 L220 84 M300 70 L620 44';
const LANYARDS =
  'M104 216 Q122 226 134 186 M104 216 Q130 238 144 183 M302 162 Q324 176 336 133 M302 162 Q332 188 346 131';
const ROPE = 'M104 216 Q210 214 302 162';

/** A guide leads someone small along a ledge, on a rope as well as the cable. */
export function GuidePicture(): ReactNode {
  const { lit, shade } = useRock();

  return (
    <Panorama seed="the guide">
      <Path d={WALL} fill={lit} />
      <Path d={BELOW_LEDGE} fill={shade} />
      <Path d={STRATA} fill="none" stroke={shade} strokeWidth={1.5} />
      <Cable
        anchors={[
          [24, 208],
          [70, 202],
          [190, 172],
          [256, 150],
          [380, 124],
          [460, 114],
        ]}
      />

      <Path d={LANYARDS} fill="none" stroke={gradeColours[2].fill} strokeWidth={2.5} />
      <Path d={ROPE} fill="none" stroke={gradeColours[6].fill} strokeWidth={2.5} />
      <Climber x={102} y={253} jacket={3} size={1.6} />
      <Climber x={300} y={208} jacket={5} size={2.1} />
    </Panorama>
  );
}
