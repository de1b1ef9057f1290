import { inviteCodeSchema } from '@cengia/core/groups';
import { useEffect } from 'react';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';
import { discard, retry } from '@/src/lib/sync/queue';

export type JoinWrite = Extract<Write, { kind: 'joinGroup' | 'joinOuting' }>;

interface Joining {
  /** The request to join, while it waits or after it has failed. */
  request: PendingWrite | undefined;
  /** Whether the server knows no such link. */
  isDead: boolean;
  /** Ends once the server has answered, or at once with no signal. */
  join: () => Promise<void>;
}

export function useJoining(joining: JoinWrite): Joining {
  const { session } = useRuntime();
  const write = useWrite();

  const request = useUnsent()?.find(
    ({ kind, payload }) =>
      kind === joining.kind &&
      inviteCodeSchema.parse(payload).inviteCode === joining.payload.inviteCode,
  );

  const isDead = request?.state === 'failed' && request.error?.code === 'not_found';
  const deadId = isDead ? request.id : undefined;

  // The screen has said so, and nothing in the request is worth keeping beyond it.
  useEffect(
    () => () => {
      if (session.account && deadId) void discard(session.account.store, deadId);
    },
    [session, deadId],
  );

  async function join(): Promise<void> {
    const { account } = session;

    if (account && request) await retry(account.store, [request.id]);
    else await write(joining);

    await account?.sync.aheadOfUploads();
  }

  return { request, isDead, join };
}
