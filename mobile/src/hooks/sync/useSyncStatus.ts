import { createStore, useStore } from 'zustand';

import { useAccount } from '@/src/hooks/account/useAccount';
import type { SyncStatus } from '@/src/lib/sync/syncer';

const guestStatus = createStore<SyncStatus>(() => ({ signInNeeded: false, error: null }));

export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useStore(useAccount()?.sync.status ?? guestStatus, (status) => status[name]);
}
