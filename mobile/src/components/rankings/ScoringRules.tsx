import type { SubjectType } from '@cengia/core/rankings';
import { POINTS } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/ui/Text';

export function ScoringRules({ type }: { type: SubjectType }): ReactNode {
  const { t } = useTranslation();

  return (
    <Text variant="caption" tone="faint" className="px-4 text-center">
      {`${t(`rankings.rules.${type}`, POINTS)} ${t('rankings.ties')}`}
    </Text>
  );
}
