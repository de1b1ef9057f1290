import { latestFirst } from '@cengia/core/days';
import type { Author } from '@cengia/core/members';
import type { Post } from '@cengia/core/posts';

import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useMe } from '@/src/hooks/sync/useRecords';

export type Signed<Each extends Post> = Each & { author: Author };

/**
 * A route's reviews or tips as they are listed. The member's own come first and from the phone, so
 * that they show with no signal, before they are sent, and when they have been hidden.
 */
export function useRoutePosts<Each extends Post>(
  routeId: string,
  own: Each[] | undefined,
  published: Signed<Each>[] = [],
): Signed<Each>[] {
  const me = useMe();
  const { isBlocked } = useBlocks();
  const shown = published.filter(({ userId }) => !isBlocked(userId));
  if (!me || !own) return shown;

  const mine = own
    .filter((post) => post.routeId === routeId)
    .sort(latestFirst(({ createdAt, id }) => createdAt + id))
    .map((post) => ({ ...post, author: me }));
  const others = shown.filter(({ userId }) => userId !== me.id);

  return [...mine, ...others];
}
