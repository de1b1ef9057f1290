import type { ReviewItem, Verdict } from '@cengia/core/importing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { offeredFor } from '@/src/lib/importing/groups';

import { AnswerLink, OtherAnswers } from './OtherAnswers';
import { QuestionCard } from './QuestionCard';
import { RouteOptions } from './RouteOptions';

/** The others are in the search. */
const SHOWN_ROUTES = 3;

interface Props {
  item: ReviewItem;
  onAnswer: (verdict: Verdict) => void;
  onSearch: () => void;
}

export function RouteQuestion({ item, onAnswer, onSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const { source, proposed, verdict } = item;

  const question = t(`importReview.doubt.${proposed.is === 'doubtful' ? proposed.doubt : 'which'}`);
  const offered = offeredFor(item);
  const count = offered.length - SHOWN_ROUTES;
  const routeIds = new Set(offered.slice(0, SHOWN_ROUTES));
  if (verdict.is === 'route') routeIds.add(verdict.routeId);

  return (
    <QuestionCard source={source} question={question}>
      <RouteOptions label={question} item={item} routeIds={[...routeIds]} onAnswer={onAnswer} />

      <View className="-mb-2 -mt-1 flex-row flex-wrap gap-x-4">
        <AnswerLink
          label={count > 0 ? t('importReview.more', { count }) : t('importReview.search')}
          onPress={onSearch}
        />
        <OtherAnswers verdict={verdict} onAnswer={onAnswer} />
      </View>
    </QuestionCard>
  );
}
