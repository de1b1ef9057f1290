import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import { shadows, type Tone } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

type Kind = 'main' | 'plain' | 'quiet' | 'danger';

const tones: Record<Kind, Tone> = {
  main: 'inverse',
  plain: 'ink',
  quiet: 'pine',
  danger: 'inverse',
};

const buttonStyle = tva({
  base: 'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
  variants: {
    kind: { main: 'bg-pine', plain: 'border border-line bg-card', quiet: '', danger: 'bg-alarm' },
  },
});

interface Props {
  label: string;
  /** While a promise that it returns is pending, the button spins and ignores further taps. */
  onPress: () => unknown;
  kind?: Kind;
  icon?: LucideIcon;
  disabled?: boolean;
  /** What a screen reader says, where the label is cut short. */
  spokenLabel?: string;
  className?: string;
}

export function Button({ label, onPress, kind = 'plain', icon, ...props }: Props): ReactNode {
  const palette = usePalette();
  const tone = tones[kind];

  const { press, busy } = useBusyPress(() => {
    if (kind === 'main') void impactAsync(ImpactFeedbackStyle.Light);

    return onPress();
  });

  return (
    <Touch
      className={buttonStyle({ kind, class: props.className })}
      style={kind === 'main' && shadows.action}
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={props.disabled}
      onPress={press}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!busy && icon && <Icon as={icon} tone={tone} size={18} />}
      <Text variant="name" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}
