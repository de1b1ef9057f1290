import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { shadows, type Tone } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { Touch } from './Touch';

const shapes = {
  round: 'h-11 w-11 rounded-full border border-line bg-card',
  square: 'h-12 w-12 rounded-xl border border-line bg-card',
  bare: 'h-11 w-11',
};

const buttonStyle = tva({ base: 'items-center justify-center', variants: { shape: shapes } });

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  shape?: keyof typeof shapes;
  tone?: Tone;
  filled?: boolean;
  /** Over a map or a photo. */
  floating?: boolean;
  disabled?: boolean;
}

export function IconButton({ shape = 'round', ...props }: IconButtonProps): ReactNode {
  return (
    <Touch
      className={buttonStyle({ shape })}
      style={props.floating && shadows.floating}
      aria-label={props.label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
    >
      <Icon as={props.icon} tone={props.tone} filled={props.filled} />
    </Touch>
  );
}
