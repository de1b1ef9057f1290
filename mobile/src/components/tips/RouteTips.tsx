import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { useAge } from '../../hooks/useAge';
import { useRecords } from '../../hooks/useRecords';
import { useRoutePosts } from '../../hooks/useRoutePosts';
import { useSavedPages } from '../../hooks/useSavedPages';
import { PostCard } from '../posts/PostCard';
import { PostList } from '../posts/PostList';

export function RouteTips({ route }: { route: Route }): ReactNode {
  const age = useAge();
  const { data, ...source } = useSavedPages('tips', route.id);
  const tips = useRoutePosts(route.id, useRecords('tip'), data?.items);
  const formPath = `/route/${route.id}/tip` as const;

  return (
    <PostList area="tips" icon={Lightbulb} {...source} onAdd={() => router.push(formPath)}>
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
