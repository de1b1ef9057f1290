import type { Endpoint, Page, Reply, Sent } from '@cengia/core/api';
import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { REMOTE } from '@/src/lib/api/queries';

type PagedEndpoint = Endpoint & { reply: z.ZodType<Page<unknown>> };

/** Other people's data, from the server. With null for input it asks nothing. */
export function useRemote<E extends Endpoint>(
  endpoint: E,
  input: Sent<E> | null,
): UseQueryResult<Reply<E>> {
  const { call } = useRuntime();

  return useQuery({
    queryKey: [REMOTE, endpoint.path, input, useAccount()?.id],
    queryFn: input ? ({ signal }) => call(endpoint, input, { signal }) : skipToken,
  });
}

export function joinPages<Each extends Page<unknown>>({ pages }: { pages: Each[] }): Each {
  return pages.reduce((all, { items, next }) => ({
    ...all,
    items: [...all.items, ...items],
    next,
  }));
}

/** A paged collection. Its data is the first page's reply, with the items of all pages so far. */
export function useRemotePages<E extends PagedEndpoint>(
  endpoint: E,
  input: Sent<E> | null,
): UseInfiniteQueryResult<Reply<E>> {
  const { call } = useRuntime();
  const { params, query } = (input ?? {}) as { params?: { id?: string }; query?: object };

  return useInfiniteQuery({
    queryKey: [REMOTE, endpoint.path, input, useAccount()?.id, 'pages'],
    meta: { about: endpoint.path.startsWith('/routes/:id') && params?.id },
    queryFn: input
      ? ({ pageParam: cursor, signal }) =>
          call(endpoint, { ...input, query: { ...query, cursor } }, { signal })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: joinPages,
  });
}
