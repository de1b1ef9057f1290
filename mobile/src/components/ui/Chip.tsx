import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A checkbox for any of several, a radio for one of several, a button for one that opens more. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  endIcon,
}: Props): ReactNode {
  const tone = selected ? 'inverse' : 'ink';
  const ground = selected ? 'border-pine bg-pine' : 'border-line bg-card';

  return (
    <Touch
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 ${ground}`}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
    >
      {icon && <Icon as={icon} tone={tone} size={16} />}
      <Text variant={selected ? 'smallStrong' : 'small'} tone={tone} className="shrink">
        {label}
      </Text>
      {endIcon && <Icon as={endIcon} tone={tone} size={16} />}
    </Touch>
  );
}
