import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { Climber } from '@/src/components/welcome/pictures/Climber';
import { useRock } from '@/src/components/welcome/pictures/useRock';
import { palettes } from '@/src/theme/tokens';

import { Panorama } from './frames';
import { Cable, STEEL } from './ironwork';

const WALL = 'M250 236 L262 170 L284 140 L280 84 L306 44 L312 0 H620 V280 H250 Z';
const PATH = 'M-300 280 V268 L-60 258 L90 244 L250 226 L620 214 V280 Z';
const STRATA = 'M284 140 L330 132 M380 126 L620 96 M306 44 L620 6 M400 124 L392 180';
const LOOSE_ENDS = 'M318 158 Q344 128 346 176 M358 72 Q352 96 338 112';
const SIGN = 'M-14 160 H-72 L-88 173 L-72 186 H-14 Z';

/** Two climbers walk away from a wall whose cable is torn. */
export function TurningBackPicture(): ReactNode {
  const { lit, shade } = useRock();
  const { rust, alarm, inverse } = palettes.light;

  return (
    <Panorama seed="the way back">
      <Path d={WALL} fill={lit} />
      <Path d={STRATA} fill="none" stroke={shade} strokeWidth={1.5} />
      <Path d={PATH} fill={shade} />
      <Path d={LOOSE_ENDS} fill="none" stroke={STEEL} strokeWidth={2} />
      <Cable
        anchors={[
          [288, 200],
          [318, 158],
        ]}
      />
      <Cable
        anchors={[
          [358, 72],
          [364, 26],
          [384, -10],
        ]}
      />

      <Path d="M-36 260 V150" stroke={rust} strokeWidth={7} />
      <Path d={SIGN} fill={inverse} />
      <Path d="M-66 160 H-72 L-88 173 L-72 186 H-66 Z M-24 160 H-14 V186 H-24 Z" fill={alarm} />

      <G transform="scale(-1 1)">
        <Climber x={-70} y={250} jacket={3} size={1.9} />
        <Climber x={-166} y={240} jacket={5} size={1.9} />
      </G>
    </Panorama>
  );
}
