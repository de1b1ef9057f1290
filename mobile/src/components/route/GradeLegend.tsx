import { type Grade, GRADES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';

import { GradeTile } from './GradeTile';

const EQUIVALENTS: Record<Grade, { italian: string; letters: string }> = {
  1: { italian: 'F', letters: 'A' },
  2: { italian: 'PD', letters: 'B' },
  3: { italian: 'PD–D', letters: 'B/C–C' },
  4: { italian: 'D', letters: 'C/D–D' },
  5: { italian: 'MD', letters: 'D–D/E' },
  6: { italian: 'ED', letters: 'E–F' },
};

export function GradeLegend({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet open={open} title={t('route.legend.title')} onClose={onClose}>
      {GRADES.map((grade) => (
        <View key={grade} className="flex-row items-center gap-3">
          <GradeTile grade={grade} />
          <View className="flex-1">
            <Text variant="name">{t(`route.grade.k${grade}`)}</Text>
            <Text variant="small" tone="faint">
              {t('route.legend.equivalents', EQUIVALENTS[grade])}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="small" tone="faint">
        {t('route.legend.caveat')}
      </Text>
    </Sheet>
  );
}
