import { useStore } from 'zustand';

import { useAccount } from '@/src/hooks/account/useAccount';
import type { Preference } from '@/src/lib/db/preferences';

import { useRuntime } from './useRuntime';

/** Like `useState`, but kept on the phone. A guest's member preferences are the device's. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<void>] {
  const runtime = useRuntime();
  const account = useAccount();
  const { preferences } = preference.scope === 'member' && account ? account : runtime;
  const value = useStore(preferences.values, () => preferences.get(preference));

  return [value, (next) => preferences.set(preference, next)];
}
