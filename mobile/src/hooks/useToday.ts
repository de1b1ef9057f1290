import { localDay } from '@cengia/core/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onReturn(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', listener);

  return () => watch.remove();
}

/** Today on the phone's clock. An app left open overnight catches up when it is picked up again. */
export function useToday(): string {
  return useSyncExternalStore(onReturn, () => localDay(new Date()));
}
