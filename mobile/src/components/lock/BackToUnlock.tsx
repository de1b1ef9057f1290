import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLock } from '../../hooks/useLock';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../ui/Button';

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
