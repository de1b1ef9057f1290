import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

/** A phone takes these for granted, and a browser does not. */
const LIKE_A_VIEW = { flexShrink: 0, position: 'relative' } as const;

interface Props {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export function Icon({ as: Glyph, tone = 'ink', size = 20, filled }: Props): ReactNode {
  const colour = usePalette()[tone];

  return (
    <Glyph
      aria-hidden
      color={colour}
      fill={filled ? colour : 'none'}
      size={size}
      style={LIKE_A_VIEW}
    />
  );
}
