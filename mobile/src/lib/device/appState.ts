import { AppState } from 'react-native';

/** Calls the listener each time that the app comes to the front. Gives the way to stop. */
export function onReturnToApp(listener: () => unknown): () => void {
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });

  return () => watch.remove();
}

/** Calls the listener once, as soon as the app is in front. Gives the way to stop waiting. */
export function onceInFront(listener: () => unknown): () => void {
  const stop = onReturnToApp(arrive);

  function arrive(): void {
    stop();
    listener();
  }

  if (AppState.currentState !== 'background') arrive();

  return stop;
}
