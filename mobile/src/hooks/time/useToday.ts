import { localDay } from '@cengia/core/days';
import { useSyncExternalStore } from 'react';

import { onReturnToApp } from '@/src/lib/device/appState';

/** Today on the phone's clock. An app left open overnight catches up when it is picked up again. */
export function useToday(): string {
  return useSyncExternalStore(onReturnToApp, () => localDay(new Date()));
}
