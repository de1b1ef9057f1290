import { AppState } from 'react-native';

/** Calls the listener each time that the app comes to the front. Gives the way to stop. */
export function onReturnToApp(listener: () => unknown): () => void {
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });

  return () => watch.remove();
}
