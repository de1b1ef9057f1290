import type { ReactNode } from 'react';
import { Circle, G, Path, Polyline, Text } from 'react-native-svg';

import { Climber } from '@/src/components/welcome/pictures/Climber';
import { useRock } from '@/src/components/welcome/pictures/useRock';
import { fonts, gradeColours, palettes } from '@/src/theme/tokens';

import { Panorama } from './frames';
import { STEEL } from './ironwork';

const SLOPE =
  'M-300 280 V244 L-70 232 L40 216 L140 186 L216 144 L270 98 L282 56 L252 20 L262 0 H620 V280 Z';
const SHADED_FACE = 'M380 0 L396 70 L366 140 L384 200 L340 280 H620 V0 Z';
const CRACKS = 'M150 280 L176 244 L232 226 M270 280 L286 214 L330 176';

const MARKS = [
  { grade: 1, x: 6, y: 248 },
  { grade: 2, x: 106, y: 226 },
  { grade: 3, x: 198, y: 186 },
  { grade: 4, x: 270, y: 136 },
  { grade: 5, x: 312, y: 82 },
  { grade: 6, x: 300, y: 26 },
] as const;

/** A slope that steepens from a path to an overhang, with a climber at its easy end. */
export function GradesPicture(): ReactNode {
  const { lit, shade } = useRock();
  const cable = MARKS.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Panorama seed="the grades">
      <Path d={SLOPE} fill={lit} />
      <Path d={SHADED_FACE} fill={shade} />
      <Path d={CRACKS} fill="none" stroke={shade} strokeWidth={1.5} />
      <Polyline points={cable} fill="none" stroke={STEEL} strokeWidth={2} />

      {MARKS.map(({ grade, x, y }) => {
        const { fill, text } = gradeColours[grade];

        return (
          <G key={grade} transform={`translate(${x} ${y})`}>
            <Circle r={20} fill={fill} stroke={palettes.light.inverse} strokeWidth={2.5} />
            <Text y={6} textAnchor="middle" fontFamily={fonts.figure} fontSize={18} fill={text}>
              {`K${grade}`}
            </Text>
          </G>
        );
      })}
      <Climber x={-56} y={234} jacket={5} size={1.7} />
    </Panorama>
  );
}
