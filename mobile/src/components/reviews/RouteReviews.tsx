import { type Review, reviewApi } from '@cengia/core/reviews';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostCard } from '@/src/components/posts/PostCard';
import { PostList } from '@/src/components/posts/PostList';
import { Stars } from '@/src/components/ui/Stars';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useRemotePages } from '@/src/hooks/remote/useRemote';
import { useRoutePosts } from '@/src/hooks/routes/useRoutePosts';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useAge } from '@/src/hooks/time/useAge';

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
