import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A small fact. Unlike a chip, it cannot be chosen. */
export function Tag({ label, icon, tone }: Props): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-md bg-well px-2 py-1">
      {icon && <Icon as={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
