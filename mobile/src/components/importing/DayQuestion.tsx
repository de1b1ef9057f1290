import type { DayOrder, Review } from '@cengia/core/importing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { QuestionCard } from './QuestionCard';

const ORDERS: DayOrder[] = ['dayFirst', 'monthFirst'];

interface Props {
  question: NonNullable<Review['dayQuestion']>;
  value: DayOrder | undefined;
  onChange: (order: DayOrder) => void;
}

export function DayQuestion({ question, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <QuestionCard source={question.source} question={t('importReview.whichDay')}>
      <View
        role="radiogroup"
        aria-label={t('importReview.whichDay')}
        className="flex-row flex-wrap gap-2"
      >
        {ORDERS.map((order) => (
          <Chip
            key={order}
            role="radio"
            label={format.day(question[order])}
            selected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </View>
    </QuestionCard>
  );
}
