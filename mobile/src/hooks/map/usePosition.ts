import { useEffect } from 'react';

import { useServices } from '@/src/hooks/runtime/useServices';
import { onReturnToApp } from '@/src/lib/device/appState';
import type { Position } from '@/src/lib/services/locator';
import { noteWhereabouts, useLatestWhereabouts, type Whereabouts } from '@/src/store/whereabouts';

/** Takes one new fix, which every screen then knows. It may prompt, so call it only on a tap. */
export function useLocate(): () => Promise<Whereabouts> {
  const { locator } = useServices();

  return async () => {
    const access = await locator.ask();
    const found = { access, position: access === 'granted' ? await locator.newPosition() : null };
    noteWhereabouts(found);

    return found;
  };
}

/** Never prompts. It looks again on a return to the app, which may be from the phone's settings. */
export function useWhereabouts(): Whereabouts {
  const { locator } = useServices();

  useEffect(() => {
    async function recall(): Promise<void> {
      noteWhereabouts({ position: await locator.lastPosition(), access: await locator.access() });
    }

    void recall();

    return onReturnToApp(recall);
  }, [locator]);

  return useLatestWhereabouts();
}

/** Where the phone last was, or null if that is not known. Never prompts. */
export function useKnownPosition(): Position | null {
  return useWhereabouts().position;
}
