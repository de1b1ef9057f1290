import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useLock, useLockOnReturn } from '@/src/hooks/account/useLock';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useOpenQuestion } from '@/src/store/confirmation';
import { hideToast } from '@/src/store/toasts';

import { Cover } from './Cover';
import { UnlockScreen } from './UnlockScreen';

/** Counts the times that someone else got past a member's lock, as a guest or by signing in. */
function useHandovers(): number {
  const { session } = useRuntime();
  const [handovers, setHandovers] = useState(0);

  useEffect(
    () =>
      session.state.subscribe((now, before) => {
        if (before.lock !== 'shut' || !before.account || now.account === before.account) return;

        useOpenQuestion.getState()?.answer(false);
        hideToast();
        setHandovers((count) => count + 1);
      }),
    [session],
  );

  return handovers;
}

/**
 * Hides the app while it is locked. The screens stay mounted, so a half-typed form is still there
 * afterwards and a link still finds its way. For anyone but their member they start afresh.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const lock = useLock();
  const away = useLockOnReturn();
  const handovers = useHandovers();

  // Covered on leaving, or the last screen would show for a moment before the lock shuts.
  const covered = lock === 'open' && away;
  const hidden = lock === 'shut' || covered;

  return (
    <View className="flex-1">
      <View
        key={handovers}
        collapsable={false}
        aria-hidden={hidden}
        className={`z-0 flex-1 ${hidden ? 'invisible' : ''}`}
      >
        {children}
      </View>

      {covered && <Cover />}
      {lock === 'shut' && <UnlockScreen />}
    </View>
  );
}
