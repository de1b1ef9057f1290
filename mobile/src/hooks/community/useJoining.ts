import { type Invite, inviteCodeSchema } from '@cengia/core/groups';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';
import { retry } from '@/src/lib/sync/queue';

interface Joining {
  /** The request to join, while it waits or after it has failed. */
  request: PendingWrite | undefined;
  /** Ends once the server has answered, or at once with no signal. */
  join: (invite: Invite | undefined) => Promise<void>;
}

export function useJoining(inviteCode: string): Joining {
  const { session } = useRuntime();
  const write = useWrite();

  const request = useUnsent()?.find(
    ({ kind, payload }) =>
      kind === 'joinGroup' && inviteCodeSchema.parse(payload).inviteCode === inviteCode,
  );

  async function join(invite: Invite | undefined): Promise<void> {
    const { account } = session;
    const payload = { inviteCode, id: invite?.groupId, name: invite?.name };

    if (account && request) await retry(account.store, [request.id]);
    else await write({ kind: 'joinGroup', payload });

    await account?.sync.aheadOfUploads();
  }

  return { request, join };
}
