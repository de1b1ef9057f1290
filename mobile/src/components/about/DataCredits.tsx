import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';

import { CREDITS } from './credits';

const CAVEATS = ['unchecked', 'modelLabelled', 'figures', 'closures'] as const;
const SUBJECTS = ['routes', 'places', 'terrain'] as const;

function Passage({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="name">{title}</Text>
      {lines.map((line) => (
        <Text key={line} variant="small" tone="faint">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** How far the route facts can be trusted, and whom they come from. */
export function DataCredits(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('about.trust')}>
        <Card className="gap-4">
          {CAVEATS.map((caveat) => (
            <Passage
              key={caveat}
              title={t(`about.${caveat}.title`)}
              lines={[t(`about.${caveat}.text`)]}
            />
          ))}
        </Card>
      </Section>

      <Section title={t('about.credits')}>
        <Card className="gap-4">
          {SUBJECTS.map((subject) => (
            <Passage key={subject} title={t(`about.subject.${subject}`)} lines={CREDITS[subject]} />
          ))}
        </Card>
      </Section>
    </>
  );
}
