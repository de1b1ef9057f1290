import { AppState, type AppStateStatus, Linking } from 'react-native';

/** Jest's React Native only records who listens. These keep them, until they stop. */
function listenersOf(source: typeof AppState | typeof Linking): Set<(event: unknown) => void> {
  const listeners = new Set<(event: unknown) => void>();

  Object.assign(source, {
    addEventListener(_name: string, listener: (event: unknown) => void) {
      listeners.add(listener);

      return { remove: () => listeners.delete(listener) };
    },
  });

  return listeners;
}

const [stateListeners, linkListeners] = [listenersOf(AppState), listenersOf(Linking)];

export function moveApp(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

export function receiveLink(url: string): void {
  for (const listener of [...linkListeners]) listener({ url });
}
