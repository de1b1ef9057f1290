import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import type { ChangeText } from '@/src/lib/i18n/factText';

interface Props {
  changes: ChangeText[];
  /** Whose words a screen reader uses: for what is suggested, or for what was done. */
  area: 'corrections' | 'editLog';
}

/** Each fact's old value beside its new one. */
export function ChangeList({ changes, area }: Props): ReactNode {
  const { t } = useTranslation();
  if (changes.length === 0) return null;

  return (
    <View className="gap-2.5 rounded-lg bg-well p-3">
      {changes.map(({ label, before, after }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t(`${area}.change`, { label, before, after })}
        >
          <Text variant="label">{label}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="small" tone="faint" className="max-w-full">
              {before}
            </Text>
            <View className="max-w-full flex-row gap-2">
              <Icon as={ArrowRight} tone="faint" size={18} />
              <Text selectable variant="smallStrong" className="shrink">
                {after}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
