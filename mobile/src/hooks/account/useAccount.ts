import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { Account } from '@/src/lib/auth/account';

/** The signed-in member's account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useRuntime().session.state, (state) => state.account);
}
