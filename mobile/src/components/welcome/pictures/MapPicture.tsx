import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { fonts, gradeColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';
import { contourPath } from '@/src/utils/terrain';

const HILLS = [
  { x: 62, y: 78, rings: contourPath('west', 9, 11) },
  { x: 248, y: 232, rings: contourPath('south', 10, 11) },
  { x: 292, y: 40, rings: contourPath('north', 6, 11) },
  { x: 14, y: 290, rings: contourPath('low', 5, 11) },
];

const MARKERS = [
  { grade: 2, x: 88, y: 214 },
  { grade: 3, x: 246, y: 112 },
  { grade: 5, x: 68, y: 104 },
  { grade: 6, x: 244, y: 208 },
  { grade: 1, x: 166, y: 226 },
  { grade: 4, x: 160, y: 152, chosen: true },
] as const;

const RIVER = 'M206 -10 C190 40 208 70 176 112 S124 170 116 208 S78 270 88 330';
const LAKE = 'M197 38 c16 4 17 30 4 44 s-27 12 -24 -6 s4 -42 20 -38 Z';
const TRAIL = 'M88 214 C110 190 140 200 160 152 S216 140 246 112';

/** An imaginary piece of survey map, with a marker of each grade. */
export function MapPicture(): ReactNode {
  const { card, pine, rust, sky, ink } = usePalette();

  return (
    <View aria-hidden className="absolute inset-0 bg-well">
      <Svg width="100%" height="100%" viewBox="0 0 320 320" preserveAspectRatio="xMidYMid slice">
        <Path d={RIVER} fill="none" stroke={pine} strokeOpacity={0.1} strokeWidth={64} />
        {HILLS.map(({ x, y, rings }) => (
          <Path
            key={x}
            d={rings}
            transform={`translate(${x} ${y})`}
            fill={rust}
            fillOpacity={0.06}
            stroke={rust}
            strokeOpacity={0.3}
            strokeWidth={0.8}
          />
        ))}

        <G opacity={0.45}>
          <Path d={RIVER} fill="none" stroke={sky} strokeWidth={2} />
          <Path d={LAKE} fill={sky} />
        </G>
        <Path d={TRAIL} fill="none" stroke={ink} strokeWidth={1.4} strokeDasharray="4 4" />

        {MARKERS.map((marker) => {
          const { fill, text } = gradeColours[marker.grade];
          const size = 'chosen' in marker ? 1.5 : 1;

          return (
            <G key={marker.grade} transform={`translate(${marker.x} ${marker.y}) scale(${size})`}>
              {'chosen' in marker && <Circle r={21} fill={fill} opacity={0.25} />}
              <Circle r={14} fill={fill} stroke={card} strokeWidth={2} />
              <Text y={4} textAnchor="middle" fontFamily={fonts.figure} fontSize={11} fill={text}>
                {`K${marker.grade}`}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
