import { inboxApi, noticeSchema } from '@cengia/core/inbox';
import { syncApi } from '@cengia/core/sync';

import { SEASONED } from './cast';
import type { Stage } from './stage';

const UNREAD_DAYS = 3;

/** The seasoned member has read all but the latest news. */
export async function readOldNotices(stage: Stage): Promise<void> {
  const turn = { by: SEASONED, on: stage.today };
  const ids: string[] = [];

  for (let cursor: string | null = '0'; cursor !== null;) {
    const query: { cursor: string } = { cursor };
    const { items, next } = await stage.call(turn, syncApi.pull, { query });

    const notices = items.flatMap(({ record }) => noticeSchema.safeParse(record).data ?? []);
    const old = notices.filter(({ createdAt }) => createdAt < stage.daysAgo(UNREAD_DAYS));

    ids.push(...old.map(({ id }) => id));
    cursor = next;
  }

  await stage.call(turn, inboxApi.markRead, { body: { ids } });
}
