import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { palettes } from '@/src/theme/tokens';

import { Climber } from './Climber';
import { Stage } from './Stage';
import { useRock } from './useRock';

const PEAK = 'M-20 280 L36 232 L62 226 L92 190 L122 184 L146 150 H232 L262 196 L290 214 L340 280 Z';
const SHADED_FACE = 'M204 150 H232 L262 196 L290 214 L340 280 H196 L214 236 L190 204 Z';
const CRACKS = 'M146 150 L152 196 L128 232 M92 190 L100 236 L74 280 M172 222 L160 280';

/** A rope team that reaches a summit cross. */
export function SummitPicture(): ReactNode {
  const { lit, shade } = useRock();

  return (
    <Stage seed="the summit">
      <Path d="M216 152 V54 M193 80 H239" stroke={palettes.light.rust} strokeWidth={6} />
      <Path d={PEAK} fill={lit} />
      <Path d={SHADED_FACE} fill={shade} />
      <Path d={CRACKS} fill="none" stroke={shade} strokeWidth={1.5} />

      <Climber x={49} y={228} jacket={3} />
      <Climber x={107} y={186} jacket={4} />
      <Climber x={172} y={149} jacket={5} pose="cheering" />
    </Stage>
  );
}
