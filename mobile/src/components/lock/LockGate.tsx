import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHandovers } from '@/src/hooks/account/useHandovers';
import { useLock, useLockOnReturn } from '@/src/hooks/account/useLock';

import { Cover } from './Cover';
import { UnlockScreen } from './UnlockScreen';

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
