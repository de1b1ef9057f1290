import { GRADE_SCALES, roughRange } from '@cengia/core/grades';
import { GRADES } from '@cengia/core/routes';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { Segments } from '@/src/components/ui/Segments';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useChooseScale, useGradeScale } from '@/src/hooks/ui/useGradeScale';

import { GradeTile } from './GradeTile';

export function GradeLegend({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const scale = useGradeScale();
  const chooseScale = useChooseScale();

  function readOn(): void {
    onClose();
    router.push('/beginners');
  }

  return (
    <Sheet
      open={open}
      title={t('route.legend.title')}
      onClose={onClose}
      footer={<Button icon={HardHat} label={t('beginners.title')} onPress={readOn} />}
    >
      {GRADES.map((grade) => (
        <View key={grade} className="flex-row items-center gap-3">
          <GradeTile grade={grade} />
          <View className="flex-1">
            <Text variant="name">{t(`route.grade.k${grade}`)}</Text>
            <Text variant="small">{t(`beginners.terrain.k${grade}`)}</Text>
            <Text variant="caption" tone="faint">
              {t('route.legend.equivalents', {
                italian: roughRange(grade, 'italian'),
                letters: roughRange(grade, 'austrian'),
              })}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="small" tone="faint">
        {t('route.legend.caveat')}
      </Text>

      <Section title={t('scales.title')}>
        <Segments
          question={t('scales.title')}
          options={['none', ...GRADE_SCALES]}
          labelOf={(option) => t(`scales.short.${option}`)}
          value={scale ?? 'none'}
          onChange={(option) => chooseScale(option === 'none' ? null : option)}
        />
        <Text variant="caption" tone="faint">
          {t('scales.rule')}
        </Text>
      </Section>
    </Sheet>
  );
}
