import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connection } from '@/src/lib/services/connection';

import { onReturnToApp } from './appState';

export function watchConnection(apiUrl: string): Connection {
  const online = createStore(() => true);

  // Before any listener, or NetInfo polls an address of Google's.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A server or proxy that answers with a failure has been reached, so there is a signal.
    reachabilityTest: ({ ok, status }) => Promise.resolve(ok || status >= 500),
  });

  // Null means "not known yet", and a send is then worth a try.
  addEventListener(({ isConnected, isInternetReachable }) => {
    online.setState(isConnected !== false && isInternetReachable !== false);
  });

  // iOS tells a suspended app nothing, and the signal comes back while the phone is in a pocket.
  onReturnToApp(refresh);

  return { isOnline: online.getState, subscribe: online.subscribe };
}
