import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { PostCard } from '@/src/components/posts/PostCard';
import { PostList } from '@/src/components/posts/PostList';
import { useSavedPages } from '@/src/hooks/remote/useSaved';
import { useRoutePosts } from '@/src/hooks/routes/useRoutePosts';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useAge } from '@/src/hooks/time/useAge';

export function RouteTips({ route }: { route: Route }): ReactNode {
  const age = useAge();
  const source = useSavedPages('tips', route);
  const tips = useRoutePosts(route.id, useRecords('tip'), source.query.data?.items);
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
