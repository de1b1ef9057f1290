import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** One short line with an icon, such as "Climbed twice". */
export function Note({ icon, text, tone = 'faint' }: Props): ReactNode {
  const weight = tone === 'faint' ? '' : 'font-strong';

  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon as={icon} tone={tone} size={14} />
      <Text variant="small" tone={tone} className={`shrink text-[13px] leading-[18px] ${weight}`}>
        {text}
      </Text>
    </View>
  );
}
