import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { gradeColours, palettes, sceneColours } from '@/src/theme/tokens';
import { useThemeName } from '@/src/theme/usePalette';

import { Climber } from './Climber';
import { Stage } from './Stage';

const MEADOW = 'M-300 280 V258 L-10 250 Q90 232 140 218 H262 Q300 222 340 240 L620 256 V280 Z';
const TREE = 'M0 -52 L10 -32 H5 L15 -15 H8 L19 2 H-19 L-8 -15 H-15 L-5 -32 H-10 Z';
const TREES = ['18 262', '44 276', '296 266', '272 284', '-30 272', '350 276'];
const WINDOWS = ['156 186', '222 186', '189 153'];

/** A climber who reaches a hut with its lamps lit. */
export function HutPicture(): ReactNode {
  const [stone, , meadow] = sceneColours[useThemeName()].ridges;
  const { ink, rust, alarm, line, inverse } = palettes.light;

  return (
    <Stage seed="the hut">
      <Path d={MEADOW} fill={meadow} />
      <Path d="M188 218 Q150 238 112 246 T70 280 H122 Q112 262 156 248 T204 218 Z" fill={stone} />

      <Path
        d="M226 116 q-8 -12 2 -22 t2 -24"
        fill="none"
        stroke={inverse}
        strokeOpacity={0.45}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={220} y={122} width={11} height={34} fill={line} />
      <Rect x={142} y={174} width={108} height={45} fill={line} />
      <Path d="M142 176 V170 L196 128 L250 170 V176 Z" fill={rust} />
      <Path d="M132 176 L196 126 L260 176" fill="none" stroke={ink} strokeWidth={8} />
      <Path d="M187 219 V196 a9 9 0 0 1 18 0 V219 Z" fill={ink} />
      {WINDOWS.map((place) => (
        <G key={place} transform={`translate(${place})`}>
          <Rect x={-6} width={26} height={15} fill={alarm} />
          <Rect width={14} height={15} fill={gradeColours[3].fill} />
          <Path d="M7 0 V15 M0 7.5 H14" stroke={rust} />
        </G>
      ))}

      {TREES.map((place) => (
        <Path
          key={place}
          d={TREE}
          transform={`translate(${place})`}
          fill={sceneColours.dark.ridges[3]}
        />
      ))}
      <Climber x={104} y={260} jacket={4} />
    </Stage>
  );
}
