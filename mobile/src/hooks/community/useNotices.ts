import { latestFirst } from '@cengia/core/days';
import { NEWS_KINDS, type NewsKind, type Notice, NOTICES_PER_WRITE } from '@cengia/core/inbox';
import { z } from 'zod';

import { useAccount } from '@/src/hooks/account/useAccount';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Preference } from '@/src/lib/db/preferences';
import { changePushed, pushedNotices } from '@/src/lib/inbox/pushed';

/** The kinds that are switched off, so that a kind added later starts switched on. */
export const mutedNews: Preference<NewsKind[]> = {
  key: 'mutedNews',
  scope: 'member',
  schema: z.array(z.enum(NEWS_KINDS)),
  initial: [],
};

/** The notices from sync and push that the member's switches let through, newest first. */
export function useNotices(): Notice[] | undefined {
  const synced = useRecords('notice');
  const [pushed] = usePreference(pushedNotices);
  const [muted] = usePreference(mutedNews);

  if (!synced) return undefined;

  const byId = new Map([...pushed, ...synced].map((notice) => [notice.id, notice]));

  return [...byId.values()]
    .filter(({ news }) => !muted.includes(news.kind))
    .sort(latestFirst(({ createdAt, id }) => createdAt + id));
}

export function useMarkRead(): (notices: Notice[]) => Promise<void> {
  const account = useAccount();
  const write = useWrite();

  return async (notices) => {
    const unread = notices.filter(({ read }) => !read).map(({ id }) => id);
    if (!account || unread.length === 0) return;

    for (let start = 0; start < unread.length; start += NOTICES_PER_WRITE) {
      const ids = unread.slice(start, start + NOTICES_PER_WRITE);
      if (!(await write({ kind: 'readNotices', payload: { ids } }))) return;
    }

    await changePushed(account, (held) =>
      held.map((notice) => (unread.includes(notice.id) ? { ...notice, read: true } : notice)),
    );
  };
}
