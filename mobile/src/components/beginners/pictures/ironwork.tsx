import type { ReactNode } from 'react';
import { Circle, G, Path, Polyline } from 'react-native-svg';

import { useRock } from '@/src/components/welcome/pictures/useRock';
import { palettes } from '@/src/theme/tokens';

export const STEEL = palettes.dark.card;

export function Cable({ anchors }: { anchors: [number, number][] }): ReactNode {
  const { lit } = useRock();

  return (
    <G stroke={STEEL} strokeWidth={2}>
      <Polyline points={anchors.join(' ')} fill="none" />
      {anchors.map(([x, y]) => (
        <Circle key={y} cx={x} cy={y} r={3.2} fill={lit} />
      ))}
    </G>
  );
}

interface KarabinerProps {
  /** Where it hangs. Its lanyard is tied 24 lower. */
  x: number;
  y: number;
  colour: string;
}

export function Karabiner({ x, y, colour }: KarabinerProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`} fill="none" strokeLinecap="round">
      <Path d="M6.5 6 L3.5 20" stroke={palettes.light.contour} strokeWidth={2.4} />
      <Path
        d="M6.5 6 Q8 -4 0 -4 Q-7 -4 -6.5 4 L-4 20 Q-3 24 0 24 T3.5 20"
        stroke={colour}
        strokeWidth={3}
      />
    </G>
  );
}
