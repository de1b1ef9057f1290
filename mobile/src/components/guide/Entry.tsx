import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** A few lines under a heading, as in a guidebook. */
export function Entry({ icon, title, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon as={icon} tone="faint" size={18} />
        <Text role="heading" variant="name" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
