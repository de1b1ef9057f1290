import { useEffect, useState } from 'react';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { restartPersonalStores } from '@/src/store/personal';

/**
 * Counts the times that a member has left the app to someone else. As a key, it ends all that the
 * screens held of them. A guest who signs in is still the same person, and goes on where they were.
 */
export function useHandovers(): number {
  const { session } = useRuntime();
  const [handovers, setHandovers] = useState(0);

  useEffect(() => {
    const stopWatching = session.state.subscribe((now, before) => {
      if (!before.account || now.account === before.account) return;

      restartPersonalStores();
      setHandovers((count) => count + 1);
    });

    return () => {
      stopWatching();
      // The error screen can sign the member out, and nothing watches meanwhile.
      restartPersonalStores();
    };
  }, [session]);

  return handovers;
}
