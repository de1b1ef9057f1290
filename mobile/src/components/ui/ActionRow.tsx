import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  icon: LucideIcon;
  label: string;
  detail: string;
  /** It goes on in another app. */
  leaves?: boolean;
  onPress: () => unknown;
}

/** One thing to do with what a card shows. */
export function ActionRow({ icon, label, detail, leaves, onPress }: Props): ReactNode {
  return (
    <Touch
      aria-label={label}
      accessibilityHint={detail}
      className="min-h-12 flex-row items-center gap-3 py-1"
      onPress={() => onPress()}
    >
      <Icon as={icon} tone="pine" />
      <View className="flex-1">
        <Text variant="name" className="text-[15px] leading-[20px]">
          {label}
        </Text>
        <Text variant="small" tone="faint" className="text-[13px] leading-[18px]">
          {detail}
        </Text>
      </View>
      <Icon as={leaves ? ArrowUpRight : ChevronRight} size={18} />
    </Touch>
  );
}
