import type { ReactNode } from 'react';
import { Circle, Path, Polyline } from 'react-native-svg';

import { gradeColours, palettes } from '@/src/theme/tokens';

import { Climber } from './Climber';
import { Stage } from './Stage';
import { useRock } from './useRock';

const WALL =
  'M64 280 L78 238 L60 214 L96 206 L92 150 L112 112 L108 64 L140 20 L146 -40 L190 -90 L200 -400 H620 V280 Z';
const BELOW_LEDGE = 'M64 280 L78 238 L60 214 L170 204 L250 190 L620 160 V280 Z';
const STRATA =
  'M112 112 L210 98 M236 84 L620 40 M108 64 L176 52 L250 46 M146 -40 L620 -96 M190 6 L620 -34 M176 52 L168 104 M222 2 L214 48';
const CRACKS = 'M130 208 L118 250 L128 280 M214 197 L226 240 L210 280 M292 187 L284 236';
const RAILS = 'M272 188 L282 -400 M292 186 L302 -400';
const RUNGS = 'M282 180 L292 -400';

const ANCHORS = [
  [98, 168],
  [134, 166],
  [200, 158],
  [268, 144],
] as const;

/** A cengia: the ledge that a via ferrata follows across a wall. */
export function LedgePicture(): ReactNode {
  const { lit, shade } = useRock();
  const steel = palettes.dark.card;

  return (
    <Stage seed="the ledge">
      <Path d={WALL} fill={lit} />
      <Path d={BELOW_LEDGE} fill={shade} />
      <Path d={STRATA} fill="none" stroke={shade} strokeWidth={1.5} />
      <Path d={CRACKS} fill="none" stroke={lit} strokeOpacity={0.5} strokeWidth={1.5} />

      <Path d={RAILS} stroke={steel} strokeWidth={2.5} />
      <Path d={RUNGS} stroke={steel} strokeWidth={20} strokeDasharray="2 13" />
      <Polyline points={ANCHORS.join(' ')} fill="none" stroke={steel} strokeWidth={1.6} />
      {ANCHORS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={lit} stroke={steel} strokeWidth={2} />
      ))}

      <Path
        d="M162 172 Q176 186 188 160 M162 172 Q182 194 194 159"
        fill="none"
        stroke={gradeColours[2].fill}
        strokeWidth={2}
      />
      <Climber x={160} y={203} jacket={5} size={1.4} />
    </Stage>
  );
}
