import { type Condition, CONDITIONS } from '@cengia/core/conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

interface Props {
  value: Condition[];
  onChange: (conditions: Condition[]) => void;
}

export function ConditionChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function toggle(tapped: Condition): void {
    onChange(
      CONDITIONS.filter((condition) => value.includes(condition) !== (condition === tapped)),
    );
  }

  return (
    <Section title={t('conditions.public')}>
      <View className="flex-row flex-wrap gap-1.5">
        {CONDITIONS.map((condition) => (
          <Chip
            key={condition}
            label={t(`conditions.name.${condition}`)}
            selected={value.includes(condition)}
            onPress={() => toggle(condition)}
          />
        ))}
      </View>
    </Section>
  );
}
