import type { Reply, Sent } from '@cengia/core/api';
import { skipToken, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { OWN } from '@/src/lib/api/queries';
import { type Collection, COLLECTIONS } from '@/src/lib/packs/collections';

import { useRemotePages } from './useRemote';

type EndpointOf<Name extends Collection> = (typeof COLLECTIONS)[Name];

interface SavedPages<Data> {
  query: UseInfiniteQueryResult<Data>;
  /** The server's reply or, while there is none, a pack's copy. That has blocked authors in it. */
  data: Data | undefined;
  /** Set when `data` is the pack's copy. */
  savedAt?: string;
}

/** A route's tips or conditions: live where the server answers, and else as they were saved. */
export function useLiveOrSaved<Name extends Collection>(
  name: Name,
  routeId: string,
): SavedPages<Reply<EndpointOf<Name>>> {
  type Data = Reply<EndpointOf<Name>>;

  const { packs } = useRuntime();
  const endpoint = COLLECTIONS[name];
  const input = { params: { id: routeId }, query: {} } as Sent<EndpointOf<Name>>;
  const query = useRemotePages(endpoint, input);

  const savedAt = useStore(
    packs.store.summary,
    ({ parts }) => parts.get(routeId)?.find(({ part }) => part === name)?.savedAt,
  );

  /** A copy that an earlier release saved in another shape counts as none. */
  async function readCopy(): Promise<Data | null> {
    const saved = await packs.store.readPart(routeId, name);
    const copy = saved && endpoint.reply.safeParse(JSON.parse(saved.content)).data;

    return (copy ?? null) as Data | null;
  }

  const { data: copy } = useQuery({
    queryKey: [OWN, 'savedPart', routeId, name, savedAt],
    queryFn: savedAt ? readCopy : skipToken,
  });

  return !query.data && copy ? { query, data: copy, savedAt } : { query, data: query.data };
}

/** The same for the one list that shows them, which also keeps a pack's copy fresh. */
export function useSavedPages<Name extends Collection>(
  name: Name,
  routeId: string,
): SavedPages<Reply<EndpointOf<Name>>> {
  const { packs } = useRuntime();
  const route = useCatalogue().byId.get(routeId);
  const pages = useLiveOrSaved(name, routeId);
  const { dataUpdatedAt } = pages.query;

  useEffect(() => {
    if (route && dataUpdatedAt > 0) void packs.freshen(route, name);
  }, [packs, route, name, dataUpdatedAt]);

  return pages;
}
