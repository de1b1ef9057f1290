import { useSyncExternalStore } from 'react';

import { JUST_NOW_MS } from '@/src/lib/packs/packs';

const TICK_MS = 5000;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);

  return () => clearInterval(timer);
}

/** Whether a check with the server at this instant still counts as current. */
export function useIsJustNow(instant: string | undefined): boolean {
  return useSyncExternalStore(
    onTick,
    () => instant !== undefined && Math.abs(Date.now() - Date.parse(instant)) < JUST_NOW_MS,
  );
}
