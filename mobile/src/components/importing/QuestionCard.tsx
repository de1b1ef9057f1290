import type { Source } from '@cengia/core/importing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { sourceText } from '@/src/lib/i18n/importText';

interface Props {
  source: Source;
  question: string;
  children: ReactNode;
}

export function QuestionCard({ source, question, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card className="gap-2">
      <View>
        <Text variant="digits" tone="faint">
          {sourceText(t, format, source)}
        </Text>
        <Text variant="name">{question}</Text>
      </View>
      {children}
    </Card>
  );
}
