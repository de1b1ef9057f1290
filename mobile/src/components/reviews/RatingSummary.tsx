import type { VoteCount } from '@cengia/core/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

const BEST_FIRST = [5, 4, 3, 2, 1];

function VoteBar({ rating, count, total }: VoteCount & { total: number }): ReactNode {
  const { t } = useTranslation();
  const label = `${t('common.stars', { count: rating })}: ${t('reviews.votes', { count })}`;

  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-2">
      <Text variant="digits" tone="faint">
        {rating}
      </Text>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-well">
        <View className="h-2 rounded-full bg-rust" style={{ width: `${(100 * count) / total}%` }} />
      </View>
    </View>
  );
}

/** A route's average rating, beside how its votes are spread. */
export function RatingSummary({ votes }: { votes: VoteCount[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const total = votes.reduce((sum, { count }) => sum + count, 0);
  if (total === 0) return null;

  const mean = votes.reduce((sum, { rating, count }) => sum + rating * count, 0) / total;
  const average = format.number(mean, 1);
  const voteCount = t('reviews.votes', { count: total });

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-5">
        <View
          accessible
          role="img"
          aria-label={`${t('reviews.average', { average })}, ${voteCount}`}
          className="items-center gap-1"
        >
          <Text variant="figure" className="text-[36px] leading-[42px]">
            {average}
          </Text>
          <Stars rating={Math.round(mean)} />
          <Text variant="caption" tone="faint">
            {voteCount}
          </Text>
        </View>

        <View className="flex-1">
          {BEST_FIRST.map((rating) => (
            <VoteBar
              key={rating}
              rating={rating}
              count={votes.find((vote) => vote.rating === rating)?.count ?? 0}
              total={total}
            />
          ))}
        </View>
      </View>

      <Text variant="caption" tone="faint">
        {t('reviews.votesSource')}
      </Text>
    </Card>
  );
}
