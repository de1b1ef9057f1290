import { type Notice, noticeSchema, pushMessageSchema } from '@cengia/core/inbox';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Account } from '@/src/lib/auth/account';
import type { Preference } from '@/src/lib/db/preferences';

const PUSHED_KEPT = 50;

/** Notices that came by push, kept apart from the server's records until sync brings them too. */
export const pushedNotices: Preference<Notice[]> = {
  key: 'pushedNotices',
  scope: 'member',
  schema: z.array(noticeSchema),
  initial: [],
};

// Messages can come in a burst, and each change reads what the last one wrote.
const turns = new Mutex();

export function changePushed(
  { preferences }: Account,
  change: (held: Notice[]) => Notice[],
): Promise<void> {
  return turns.runExclusive(() =>
    preferences.set(pushedNotices, change(preferences.get(pushedNotices))),
  );
}

/** Keeps a message once. One that is malformed, or meant for someone else, is dropped. */
export async function receivePush(account: Account, message: unknown): Promise<void> {
  const { to, notice } = pushMessageSchema.safeParse(message).data ?? {};
  if (!notice || to !== account.id) return;

  await changePushed(account, (held) =>
    held.some(({ id }) => id === notice.id) ? held : [notice, ...held].slice(0, PUSHED_KEPT),
  );
}
