import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { gradeColours, palettes } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

import { Panel } from './frames';
import { Karabiner } from './ironwork';

const TEAL = gradeColours[2].fill;
const YELLOW = gradeColours[3].fill;
const ORANGE = gradeColours[4].fill;
const RED = gradeColours[5].fill;

const ARMS = 'M47 76 Q30 62 28 42 M53 76 Q70 62 72 42';

function Helmet(): ReactNode {
  const { faint } = usePalette();
  const { rust, inverse } = palettes.light;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M26 72 L50 94 L66 66 M50 94 Q54 104 64 104" stroke={faint} strokeWidth={3} />
      <Rect x={45} y={90} width={10} height={8} rx={2} fill={faint} />
      <Path d="M13 74 C8 42 28 26 51 26 C73 26 87 42 88 62 Q52 62 36 75 Z" fill={ORANGE} />
      <Path d="M13 74 L36 75 Q52 62 90 63" stroke={rust} strokeWidth={4} />
      <Path d="M24 58 L27 49 M34 56 L37 46 M44 52 L47 44" stroke={rust} strokeWidth={4} />
      <Path d="M60 34 Q73 38 78 50" stroke={inverse} strokeOpacity={0.6} strokeWidth={3} />
    </G>
  );
}

function Harness(): ReactNode {
  const { faint } = usePalette();

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M17 42 q-5 18 10 8 M83 42 q5 18 -10 8" stroke={faint} strokeWidth={2} />
      <Path d="M32 79 L50 68 L68 79" stroke={faint} strokeWidth={4} />
      <Ellipse cx={50} cy={36} rx={34} ry={11} stroke={TEAL} strokeWidth={8} />
      <Ellipse cx={28} cy={89} rx={17} ry={10} stroke={TEAL} strokeWidth={6} />
      <Ellipse cx={72} cy={89} rx={17} ry={10} stroke={TEAL} strokeWidth={6} />
      <Rect
        x={61}
        y={42}
        width={8}
        height={8}
        rx={1.5}
        stroke={palettes.light.line}
        strokeWidth={2}
      />
      <Ellipse cx={50} cy={57} rx={4.5} ry={14} stroke={YELLOW} strokeWidth={3.5} />
    </G>
  );
}

function Lanyard(): ReactNode {
  const { faint } = usePalette();

  return (
    <G fill="none">
      <Path d={ARMS} stroke={TEAL} strokeWidth={4} />
      <Path d={ARMS} stroke={TEAL} strokeWidth={7} strokeDasharray="2 2" />
      <Karabiner x={28} y={19} colour={ORANGE} />
      <Karabiner x={72} y={19} colour={ORANGE} />
      <Ellipse cx={50} cy={104} rx={5} ry={10} stroke={faint} strokeWidth={3} />
      <Rect x={39} y={73} width={22} height={25} rx={6} fill={RED} />
      <Path d="M39 82 H61" stroke={YELLOW} strokeWidth={2} />
    </G>
  );
}

export function KitPicture(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row bg-well pb-1">
      <Panel caption={t('kit.item.helmet')}>
        <Helmet />
      </Panel>
      <Panel caption={t('kit.item.harness')}>
        <Harness />
      </Panel>
      <Panel caption={t('kit.item.lanyard')}>
        <Lanyard />
      </Panel>
    </View>
  );
}
