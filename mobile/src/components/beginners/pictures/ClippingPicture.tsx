import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useRock } from '@/src/components/welcome/pictures/useRock';
import { gradeColours, palettes } from '@/src/theme/tokens';

import { Panel } from './frames';
import { Karabiner, STEEL } from './ironwork';

/** Where each karabiner hangs. The anchor is at 50. */
const STEPS = [
  { name: 'below', first: 33, second: 15 },
  { name: 'across', first: 70, second: 31 },
  { name: 'above', first: 86, second: 68 },
] as const;

const ARROW = 'M32 28 Q44 8 62 17 M55 19 L62 17 L59 10';

function cableAt(x: number): number {
  return 52 - 0.28 * x;
}

function Arm({ x, colour }: { x: number; colour: string }): ReactNode {
  const y = cableAt(x);

  return (
    <>
      <Path d={`M${x} ${y + 24} Q${x} 86 50 98`} stroke={gradeColours[2].fill} strokeWidth={4} />
      <Karabiner x={x} y={y} colour={colour} />
      {/* The cable passes through it, so in front of one side. */}
      <Path d={`M${x} ${y} L${x + 9} ${cableAt(x + 9)}`} stroke={STEEL} strokeWidth={3} />
    </>
  );
}

/** Two karabiners pass an anchor, one after the other. */
export function ClippingPicture(): ReactNode {
  const { t } = useTranslation();
  const { lit, shade } = useRock();
  const { alarm, sky } = palettes.light;

  return (
    <View className="flex-row gap-0.5 bg-well">
      {STEPS.map(({ name, first, second }) => (
        <Panel key={name} caption={t(`beginners.steps.${name}`)}>
          <Rect width={100} height={120} fill={lit} />
          <G fill="none">
            <Path d="M0 18 L24 12 M74 92 L100 84 M84 89 L80 120 M0 104 L22 99" stroke={shade} />
            <Path d={`M0 ${cableAt(0)} L100 ${cableAt(100)}`} stroke={STEEL} strokeWidth={3} />
            <Circle cx={50} cy={cableAt(50)} r={5} fill={shade} stroke={STEEL} strokeWidth={3.5} />
            {name !== 'below' && <Path d={ARROW} stroke={STEEL} strokeWidth={1.5} />}

            <Arm x={second} colour={sky} />
            <Arm x={first} colour={alarm} />
            <Path d="M50 110 V120" stroke={STEEL} strokeWidth={4} />
            <Rect x={42} y={94} width={16} height={19} rx={5} fill={gradeColours[5].fill} />
          </G>
        </Panel>
      ))}
    </View>
  );
}
