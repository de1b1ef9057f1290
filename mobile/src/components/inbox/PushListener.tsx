import { type ReactNode, useEffect } from 'react';

import { useAccount } from '@/src/hooks/account/useAccount';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { changePushed, pushedNotices, receivePush } from '@/src/lib/inbox/pushed';

/** Puts the push service's messages into the inbox of whoever is signed in. */
export function PushListener(): ReactNode {
  const { push } = useServices();
  const { refresh } = useRuntime();
  const account = useAccount();
  const synced = useRecords('notice');
  const [pushed] = usePreference(pushedNotices);

  useEffect(() => {
    if (!account) return;

    // If this fails, sync still brings every notice.
    push.register(account.id).catch(() => undefined);

    // The refresh fetches what the message is about, such as a closure.
    return push.onMessage((message) => void receivePush(account, message).then(refresh));
  }, [push, account, refresh]);

  // A pushed copy must not come back when the server later removes its notice.
  useEffect(() => {
    const ids = new Set(synced?.map(({ id }) => id));
    if (!account || !pushed.some(({ id }) => ids.has(id))) return;

    void changePushed(account, (held) => held.filter(({ id }) => !ids.has(id)));
  }, [account, synced, pushed]);

  return null;
}
