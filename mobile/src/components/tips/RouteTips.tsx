import type { Route } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { useAge } from '../../hooks/useAge';
import { useRecords } from '../../hooks/useRecords';
import { useRemotePages } from '../../hooks/useRemote';
import { useRoutePosts } from '../../hooks/useRoutePosts';
import { PostCard } from '../posts/PostCard';
import { PostList } from '../posts/PostList';

export function RouteTips({ route }: { route: Route }): ReactNode {
  const age = useAge();
  const query = useRemotePages(tipApi.ofRoute, { params: { id: route.id }, query: {} });
  const tips = useRoutePosts(route.id, useRecords('tip'), query.data?.items);
  const formPath = `/route/${route.id}/tip` as const;

  return (
    <PostList area="tips" icon={Lightbulb} query={query} onAdd={() => router.push(formPath)}>
      {tips.map((tip) => (
        <PostCard
          key={tip.id}
          type="tip"
          post={tip}
          record={`tip:${tip.id}`}
          age={age(tip.createdAt)}
          onEdit={() => router.push(`${formPath}?tipId=${tip.id}`)}
        />
      ))}
    </PostList>
  );
}
