import { useStore } from 'zustand';

import type { Account } from '../lib/auth/account';
import { useRuntime } from './useRuntime';

/** The signed-in member's account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useRuntime().session.state, (state) => state.account);
}
