import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { type Lock, wasAwayTooLong } from '../lib/auth/lock';
import { useRuntime } from './useRuntime';

export function useLock(): Lock {
  return useStore(useRuntime().session.state, (state) => state.lock);
}

/** Shuts the lock when the app comes back after too long. Gives whether it is away now. */
export function useLockOnReturn(): boolean {
  const { session } = useRuntime();
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | null = null;

    // `inactive` counts for nothing: on iOS the biometric prompt itself brings it about.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();

      if (state === 'active' && leftAt !== null) {
        if (wasAwayTooLong(leftAt, Date.now()) && session.account) session.lock();
        leftAt = null;
      }

      setAway(leftAt !== null);
    });

    return () => {
      watch.remove();
      // Nothing counts the time that the app spends on its error screen.
      if (session.account) session.lock();
    };
  }, [session]);

  return away;
}
