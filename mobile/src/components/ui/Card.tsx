import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/src/theme/tokens';

import { Touch } from './Touch';

const cardStyle = tva({
  base: 'gap-3 overflow-hidden rounded-xl border border-line bg-card p-3.5',
});

interface Props {
  children: ReactNode;
  className?: string;
  /** Makes the whole card one button. Put no other button inside it. */
  onPress?: () => void;
}

/** The one card. A hero card starts with `<Contours>` and `<Ridge>` among its children. */
export function Card({ children, className, onPress }: Props): ReactNode {
  const look = { className: cardStyle({ class: className }), style: shadows.card };

  if (!onPress) return <View {...look}>{children}</View>;

  return (
    <Touch {...look} onPress={onPress}>
      {children}
    </Touch>
  );
}
