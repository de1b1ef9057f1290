import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Runtime } from '@/src/lib/runtime';
import type { Connection } from '@/src/lib/services/connection';

const EVERY_MS = 60_000;

/** Runs a round now, when the signal or the app comes back, and each minute. Gives the way to stop. */
export function keepFresh(
  { packs, refresh, session }: Runtime,
  connection: Connection,
): () => void {
  const stopWatchingSignal = connection.subscribe(refresh);

  const appWatch = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void refresh();
  });

  const timer = setInterval(() => {
    if (AppState.currentState === 'background') return;

    // Unlike the others, this round keeps to the pause after a failed send.
    void session.account?.sync.soon();
    void packs.refresh();
  }, EVERY_MS);

  void refresh();

  return () => {
    stopWatchingSignal();
    appWatch.remove();
    clearInterval(timer);
  };
}
