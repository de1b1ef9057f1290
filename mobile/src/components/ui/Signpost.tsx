import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The one next step: a button. */
  children?: ReactNode;
}

/** Stands where content would be, when there is none or it cannot be shown. */
export function Signpost({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1.5 px-4 py-8">
      <View className="mb-1.5 h-14 w-14 items-center justify-center rounded-full bg-well">
        <Icon as={icon} tone="faint" size={26} />
      </View>
      <Text role="heading" variant="heading" className="text-center text-[19px] leading-[25px]">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" tone="faint" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-2.5 max-w-full gap-2">{children}</View>}
    </View>
  );
}
