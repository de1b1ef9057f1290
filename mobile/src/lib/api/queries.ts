import { onlineManager, QueryClient } from '@tanstack/react-query';

import type { Connection } from '@/src/lib/services/connection';

import { isRefusal } from './errors';

/** The first part of every query key: read from the member's database, or from the server. */
export const OWN = 'own';
export const REMOTE = 'remote';

export function createQueryClient(connection: Connection): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    setOnline(connection.isOnline());

    return connection.subscribe(() => setOnline(connection.isOnline()));
  });

  // With no signal a mutation fails at once. By default it would wait, and run when long forgotten.
  const client = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });

  client.setQueryDefaults([OWN], { networkMode: 'always', staleTime: Infinity, retry: false });
  client.setQueryDefaults([REMOTE], {
    retry: (failures, error) => failures < 1 && !isRefusal(error),
  });

  return client;
}

/** Has queries read their source again. Invalidating alone lets a first read finish with old data. */
export async function readAgain(
  client: QueryClient,
  queryKey: string[],
  refetchType: 'all' | 'active',
): Promise<void> {
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey, refetchType });
}
