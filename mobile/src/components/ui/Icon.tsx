import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface Props {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  as: Glyph,
  tone = 'ink',
  size = 20,
  filled,
}: Props): ReactNode {
  const colour = usePalette()[tone];

  return (
    <View aria-hidden>
      <Glyph color={colour} fill={filled ? colour : 'none'} size={size} />
    </View>
  );
});
