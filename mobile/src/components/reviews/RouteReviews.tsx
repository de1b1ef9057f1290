import { type Review, reviewApi } from '@cengia/core/reviews';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useAge } from '../../hooks/useAge';
import { useRecords } from '../../hooks/useRecords';
import { useRemotePages } from '../../hooks/useRemote';
import { useRoutePosts } from '../../hooks/useRoutePosts';
import { PostCard } from '../posts/PostCard';
import { PostList } from '../posts/PostList';
import { Stars } from '../ui/Stars';
import { RatingSummary } from './RatingSummary';

export function RouteReviews({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const account = useAccount();

  const query = useRemotePages(reviewApi.ofRoute, { params: { id: route.id }, query: {} });
  const reviews = useRoutePosts(route.id, useRecords('review'), query.data?.items);
  const hasReviewed = reviews.some(({ userId }) => userId === account?.id);

  function openForm(): void {
    router.push(`/route/${route.id}/review`);
  }

  function ageOf({ createdAt, editedAt }: Review): string {
    return editedAt ? t('reviews.edited', { age: age(createdAt) }) : age(createdAt);
  }

  return (
    <>
      {query.data && <RatingSummary votes={query.data.votes} />}

      <PostList
        area="reviews"
        icon={PenLine}
        query={query}
        onAdd={hasReviewed ? undefined : openForm}
      >
        {reviews.map((review) => (
          <PostCard
            key={review.userId}
            type="review"
            post={review}
            record={`review:${route.id}`}
            age={ageOf(review)}
            onEdit={openForm}
          >
            <Stars rating={review.rating} />
          </PostCard>
        ))}
      </PostList>
    </>
  );
}
