import type { Condition } from '@cengia/core/conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../ui/Tag';

export function ConditionTags({ conditions }: { conditions: Condition[] }): ReactNode {
  const { t } = useTranslation();
  if (conditions.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {conditions.map((condition) => (
        <Tag key={condition} label={t(`conditions.name.${condition}`)} />
      ))}
    </View>
  );
}
