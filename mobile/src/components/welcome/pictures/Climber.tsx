import type { Grade } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { gradeColours, palettes, sceneColours } from '@/src/theme/tokens';

const POSES = {
  walking: { legs: 'M-7 -1 L-3 -11 L-1 -21 L6 -12 L7 -1', arms: 'M1 -34 L8 -27 L16 -30' },
  cheering: { legs: 'M-6 -1 L-1 -21 L5 -1', arms: 'M-14 -50 L-8 -39 L0 -34 L9 -39 L15 -50' },
};

interface Props {
  /** Where the feet stand. */
  x: number;
  y: number;
  /** The jacket has this grade's colour. */
  jacket: Grade;
  pose?: keyof typeof POSES;
  size?: number;
}

export function Climber({ x, y, jacket, pose = 'walking', size = 1 }: Props): ReactNode {
  const { ink, sky, inverse } = palettes.light;
  const { fill } = gradeColours[jacket];
  const { legs, arms } = POSES[pose];

  return (
    <G
      transform={`translate(${x} ${y}) scale(${size})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect x={-13} y={-38} width={11} height={17} rx={4} fill={ink} />
      <Path d={legs} stroke={sky} strokeWidth={5} />
      <Path d="M-1 -23 L1 -34" stroke={fill} strokeWidth={10} />
      <Path d={arms} stroke={fill} strokeWidth={4} />
      <Circle cx={2} cy={-43} r={4.6} fill={sceneColours.light.ridges[0]} />
      <Path d="M-3.8 -43.5 a5.8 5.8 0 0 1 11.6 -1 Z" fill={inverse} />
    </G>
  );
}
