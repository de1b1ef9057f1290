import { type Condition, CONDITIONS } from '@cengia/core/conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { Section } from '@/src/components/ui/Section';

interface Props {
  /** For where they are not public. */
  title?: string;
  value: Condition[];
  onChange: (conditions: Condition[]) => void;
}

export function ConditionChips({ title, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={title ?? t('conditions.public')}>
      <CheckboxChips
        options={CONDITIONS}
        labelOf={(condition) => t(`conditions.name.${condition}`)}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
