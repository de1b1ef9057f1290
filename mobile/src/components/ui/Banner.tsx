import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const borders = { ink: 'border-well', rust: 'border-rust', alarm: 'border-alarm' };

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: keyof typeof borders;
  /** Stands under its words. */
  link?: ReactNode;
  /** A small button at its end. */
  children?: ReactNode;
}

/** Something to know about the content below it. */
export function Banner({ icon, title, message, tone = 'ink', link, children }: Props): ReactNode {
  return (
    <View
      role="status"
      className={`flex-row items-center gap-3 rounded-xl border bg-well px-3.5 py-2.5 ${borders[tone]}`}
    >
      <Icon as={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
        {link}
      </View>
      {children}
    </View>
  );
}
