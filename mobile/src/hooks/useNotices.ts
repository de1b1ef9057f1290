import { NEWS_KINDS, type NewsKind, type Notice } from '@cengia/core/inbox';
import { useMemo } from 'react';
import { z } from 'zod';

import type { Preference } from '../lib/db/preferences';
import { usePreference } from './usePreference';
import { useRecords } from './useRecords';

/** The kinds that are switched off, so that a kind added later starts switched on. */
export const mutedNews: Preference<NewsKind[]> = {
  key: 'mutedNews',
  scope: 'member',
  schema: z.array(z.enum(NEWS_KINDS)),
  initial: [],
};

/** The notices that the member's switches let through, newest first. */
export function useNotices(): Notice[] | undefined {
  const notices = useRecords('notice');
  const [muted] = usePreference(mutedNews);

  return useMemo(
    () =>
      notices
        ?.filter(({ news }) => !muted.includes(news.kind))
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [notices, muted],
  );
}
