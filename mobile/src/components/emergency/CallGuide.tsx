import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';

const POINTS = ['where', 'what', 'weather', 'stay'] as const;

export function CallGuide(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('emergency.say.title')}>
        {POINTS.map((point, index) => (
          <View key={point} className="flex-row gap-3">
            <Text tone="faint" className="font-figure">
              {index + 1}
            </Text>
            <Text className="shrink">{t(`emergency.say.${point}`)}</Text>
          </View>
        ))}
      </Section>

      <Section title={t('emergency.noNetwork.title')}>
        <Text variant="small">{t('emergency.noNetwork.message')}</Text>
      </Section>
    </>
  );
}
