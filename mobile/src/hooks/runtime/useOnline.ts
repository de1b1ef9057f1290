import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useOnline(): boolean {
  const { connection } = useServices();

  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
