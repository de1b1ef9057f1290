import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { fonts } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const SIZE = 184;
const TICKS = Array.from({ length: 36 }, (_, index) => index * 10);
const ARROW = 'M0 -72 L28 -28 H11 V62 H-11 V-28 H-28 Z';

interface Props {
  /** Where the top of the phone points. */
  heading: number;
  /** Where the arrow points, from north. Null draws none. */
  bearing: number | null;
  isDoubtful: boolean;
}

/** The words under it say the same, so it is not read aloud. */
export function Dial({ heading, bearing, isDoubtful }: Props): ReactNode {
  const { faint, line, pine } = usePalette();

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
      <Circle r={98} fill="none" stroke={line} />

      <G transform={`rotate(${-heading})`}>
        {TICKS.map((degrees) => (
          <Line
            key={degrees}
            y1={-98}
            y2={degrees % 90 === 0 ? -85 : -92}
            stroke={faint}
            strokeWidth={degrees % 90 === 0 ? 2 : 1}
            transform={`rotate(${degrees})`}
          />
        ))}
        <Text y={-72} fill={faint} fontFamily={fonts.figure} fontSize={13} textAnchor="middle">
          N
        </Text>
        {bearing !== null && (
          <Path d={ARROW} fill={isDoubtful ? faint : pine} transform={`rotate(${bearing})`} />
        )}
      </G>
    </Svg>
  );
}
