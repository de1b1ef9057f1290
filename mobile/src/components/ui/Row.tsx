import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => unknown;
  /** Stands at its end, in the place of the arrow. Null leaves the end empty. */
  end?: ReactNode;
}

/** One line of a menu or of the settings, inside a card or a sheet. */
export function Row({ label, detail, icon, tone, onPress, end }: Props): ReactNode {
  const arrow = onPress && <Icon as={ChevronRight} tone="faint" size={18} />;

  const content = (
    <View className="min-h-11 flex-row items-center gap-3">
      {icon && <Icon as={icon} tone={tone ?? 'faint'} />}
      <View className="flex-1">
        <Text tone={tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="faint">
            {detail}
          </Text>
        )}
      </View>
      {end === undefined ? arrow : end}
    </View>
  );

  return onPress ? <Touch onPress={() => onPress()}>{content}</Touch> : content;
}
