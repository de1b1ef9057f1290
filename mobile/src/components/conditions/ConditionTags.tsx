import type { Condition } from '@cengia/core/conditions';
import { HAZARDS } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/src/components/ui/Tag';

import { conditionIcons } from './conditionIcons';

/** Hazards are red. Nothing is green: "dry" must not read as "safe". */
export function ConditionTags({ conditions }: { conditions: Condition[] }): ReactNode {
  const { t } = useTranslation();
  if (conditions.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {conditions.map((condition) => (
        <Tag
          key={condition}
          icon={conditionIcons[condition]}
          tone={HAZARDS.some((hazard) => hazard === condition) ? 'alarm' : 'ink'}
          label={t(`conditions.name.${condition}`)}
        />
      ))}
    </View>
  );
}
