import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { useLock } from '@/src/hooks/account/useLock';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';

/** For a guest whose locked account waits on this phone: the way back in that needs no signal. */
export function BackToUnlock({ onUnlocked }: { onUnlocked?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  if (useLock() !== 'aside') return null;

  function showLock(): void {
    session.lock();

    const stopWatching = session.state.subscribe(({ account, lock }) => {
      if (lock === 'shut') return;

      stopWatching();
      if (account) onUnlocked?.();
    });
  }

  return <Button icon={LockKeyholeOpen} label={t('lock.backToUnlock')} onPress={showLock} />;
}
