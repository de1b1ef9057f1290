import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchApp(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', listener);

  return () => watch.remove();
}

/** Whether this screen is the one that shows, in an app that is in front. */
export function useInSight(): boolean {
  const inFront = useSyncExternalStore(watchApp, () => AppState.currentState !== 'background');

  return useIsFocused() && inFront;
}
