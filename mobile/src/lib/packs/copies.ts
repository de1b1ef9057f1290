import type { Reply } from '@cengia/core/api';
import { conditionApi } from '@cengia/core/conditions';
import { listApi, type ListWithItems } from '@cengia/core/lists';
import { tipApi } from '@cengia/core/tips';
import { readGpx, trackApi } from '@cengia/core/tracks';
import {
  CancelledError,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { CallApi } from '@/src/lib/api/client';
import type { Catalogue } from '@/src/lib/catalogue/catalogue';

import { editionOf, holds } from './inventory';
import {
  COPIES,
  createPersister,
  type Dated,
  editionIn,
  MOST_PAGES,
  nameIn,
  type Persister,
  queryKeyOf,
} from './persister';
import type { PackStore } from './store';
import type { Pack, PartName } from './tables';

const COLLECTIONS = { conditions: conditionApi.ofRoute, tips: tipApi.ofRoute };

export type Collection = keyof typeof COLLECTIONS;
export type PageOf<Name extends Collection> = Dated<Reply<(typeof COLLECTIONS)[Name]>>;

type Paged<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | null
>;

export interface CopiesHost {
  /** Asks as a guest, so that nothing saved depends on who was signed in. Screens apply blocks. */
  callAsGuest: CallApi;
  catalogue: Catalogue;
  queries: QueryClient;
  store: PackStore;
}

/** The queries that packs can keep. Screens and rounds run the same ones, so there is one copy. */
export class Copies {
  private readonly persister: Persister;

  constructor(
    private readonly host: CopiesHost,
    /** Whether a pack of whoever is using the app holds it. */
    private readonly isHeld: (name: PartName) => boolean,
  ) {
    this.persister = createPersister(host.store, isHeld);

    host.queries.setQueryDefaults(COPIES, {
      persister: this.persister.persisterFn,
      // With no signal they read the database and then fail. Waiting would hold a round up.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
    });
  }

  pages<Name extends Collection>(part: Name, routeId: string): Paged<PageOf<Name>> {
    return {
      queryKey: queryKeyOf({ part, subjectId: routeId }),
      meta: { about: routeId },
      queryFn: async ({ pageParam, signal }) => {
        const edition = this.edition(routeId, part);
        const input = { params: { id: routeId }, query: { cursor: pageParam ?? undefined } };
        const page = await this.host.callAsGuest(COLLECTIONS[part as Collection], input, {
          signal,
        });

        return { ...page, edition } as PageOf<Name>;
      },
      initialPageParam: null,
      getNextPageParam: ({ next }) => next,
    };
  }

  track(routeId: string): UseQueryOptions<Dated<{ text: string }>> {
    return {
      queryKey: queryKeyOf({ part: 'track', subjectId: routeId }),
      meta: { about: routeId },
      queryFn: async () => {
        const edition = this.edition(routeId, 'track');
        const text = await this.host.callAsGuest(trackApi.download, { params: { id: routeId } });
        // This throws for a hut Wi-Fi's login page, which must not be kept as a track.
        readGpx(text);

        return { text, edition };
      },
      staleTime: ({ state }) =>
        state.data?.edition === this.edition(routeId, 'track') ? 'static' : 0,
    };
  }

  /** Nothing tells when someone else's list changes, so its edition is the time of asking. */
  sharedList(id: string): UseQueryOptions<Dated<ListWithItems>> {
    return {
      queryKey: queryKeyOf({ part: 'sharedList', subjectId: id }),
      meta: { about: id },
      queryFn: async () => ({
        edition: new Date().toISOString(),
        ...(await this.host.callAsGuest(listApi.get, { params: { id } })),
      }),
    };
  }

  /** Brings a part of a route up to the edition that the catalogue names, and stores it. */
  async renew(part: Collection | 'track', routeId: string): Promise<void> {
    const { queries } = this.host;

    await this.fetchUntil(
      { part, subjectId: routeId },
      (edition) => edition === this.edition(routeId, part),
      part === 'track'
        ? () => queries.query(this.track(routeId))
        : () => queries.infiniteQuery({ ...this.pages(part, routeId), pages: MOST_PAGES }),
    );
  }

  /** Gives a shared list as it was at that instant or later, and stores it. */
  async renewSharedList(id: string, since: string): Promise<ListWithItems | undefined> {
    const { queries } = this.host;
    const options = this.sharedList(id);

    await this.fetchUntil(
      { part: 'sharedList', subjectId: id },
      (askedAt) => askedAt !== null && askedAt >= since,
      () => queries.query(options),
    );

    return queries.getQueryData(options.queryKey);
  }

  /** Stores what screens have loaded of a new pack, in case the signal goes before its round. */
  async keepLoaded(pack: Pack): Promise<void> {
    for (const query of this.host.queries.getQueryCache().findAll({ queryKey: COPIES })) {
      if (query.state.data && holds(pack, nameIn(query.queryKey)))
        await this.persister.persistQuery(query);
    }
  }

  /** A fetch can give the stored copy, join an older request, or be cancelled by a screen. */
  private async fetchUntil(
    name: PartName,
    isCurrent: (edition: string | null) => boolean,
    fetch: () => Promise<unknown>,
  ): Promise<void> {
    const { queries, store } = this.host;
    const cached = (): unknown => queries.getQueryData(queryKeyOf(name));

    for (
      let tries = 3;
      tries > 0 && this.isHeld(name) && !isCurrent(editionIn(cached()));
      tries--
    ) {
      await fetch().catch((error: unknown) => {
        if (!(error instanceof CancelledError)) throw error;
      });
    }

    // The persister would write it by itself, but later, and tell nobody of a full disk.
    if (cached() && store.infoOf(name)?.edition !== editionIn(cached())) {
      await this.persister.persistQueryByKey(queryKeyOf(name), queries);
    }
  }

  private edition(routeId: string, part: Collection | 'track'): string {
    return editionOf(this.host.catalogue.routes.getState().byId.get(routeId), part);
  }
}
