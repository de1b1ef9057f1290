import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { shadows } from '@/src/theme/tokens';

interface Props {
  icon: LucideIcon;
  label: string;
  spokenLabel: string;
  bottom: number;
  onPress: () => void;
}

/** Floats over the map or the list, and leads to the other. */
export function ViewButton({ icon, label, spokenLabel, bottom, onPress }: Props): ReactNode {
  return (
    <Touch
      aria-label={spokenLabel}
      className="absolute left-4 min-h-11 flex-row items-center gap-2 rounded-full bg-pine px-4"
      style={[{ bottom }, shadows.action]}
      onPress={onPress}
    >
      <Icon as={icon} tone="inverse" size={18} />
      <Text variant="smallStrong" tone="inverse">
        {label}
      </Text>
    </Touch>
  );
}
