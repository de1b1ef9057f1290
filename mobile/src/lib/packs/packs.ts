import type { Route } from '@cengia/core/routes';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { isRefusal } from '@/src/lib/api/errors';
import type { Catalogue } from '@/src/lib/catalogue/catalogue';
import type { Connection } from '@/src/lib/services/connection';

import type { Collection } from './collections';
import { savePart, type Sources } from './download';
import { type PartStatus, partStatusesOf } from './inventory';
import type { PackStore } from './store';
import type { OwnedPack } from './tables';

interface Host extends Sources {
  catalogue: Catalogue;
  connection: Connection;
}

interface Activity {
  /** The route whose part is on its way, and the share of that part that has arrived. */
  fetching: { routeId: string; share: number } | null;
  /** Why the last round left something out. */
  failure: unknown;
}

/**
 * Keeps routes on the phone. A pack is written down before anything is fetched, and each round
 * works out afresh what is lacking, so a lost signal or a closed app costs only the part in hand.
 */
export class Packs {
  readonly activity = createStore<Activity>(() => ({ fetching: null, failure: null }));
  readonly store: PackStore;

  private readonly rounds = new Mutex();
  private round = new AbortController();

  constructor(private readonly host: Host) {
    this.store = host.store;

    host.connection.subscribe(() => {
      if (!host.connection.isOnline()) this.round.abort();
    });
  }

  async save(pack: OwnedPack): Promise<void> {
    await this.store.putPack(pack);
    this.startOver();
  }

  async update(routeIds: string[]): Promise<void> {
    await this.store.expireParts(routeIds);
    this.startOver();
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.store.dropPack(ownerId, id);
    this.startOver();
  }

  /** A pack names a member's lists and plans, so it leaves the phone with them. */
  async forget(memberId: string): Promise<void> {
    await this.store.dropOwner(memberId);
    this.startOver();
  }

  /** Clears away what no pack holds, and fetches what any lacks. */
  resume(): Promise<void> {
    return this.inTurn(async (signal) => {
      this.activity.setState({ failure: null });

      try {
        await this.sweep();
        if (this.host.connection.isOnline()) await this.fetchLacking(signal);
      } catch (failure) {
        if (!signal.aborted) this.activity.setState({ failure });
      } finally {
        this.activity.setState({ fetching: null });
      }
    });
  }

  /** Quietly replaces a saved copy, so that what was hidden or deleted since does not linger. */
  freshen(route: Route, collection: Collection): Promise<void> {
    return this.inTurn(async (signal) => {
      if (!this.wantedRouteIds().has(route.id)) return;

      const transfer = { signal, onProgress: () => undefined };
      await savePart(this.host, { route, part: collection }, transfer).catch(() => undefined);
    });
  }

  private inTurn(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    return this.rounds.runExclusive(() => {
      this.round = new AbortController();

      return work(this.round.signal);
    });
  }

  private startOver(): void {
    this.round.abort();
    void this.resume();
  }

  private wantedRouteIds(): Set<string> {
    return new Set(this.store.summary.getState().packs.flatMap(({ routeIds }) => routeIds));
  }

  private async sweep(): Promise<void> {
    const { mapPacks } = this.host;
    const wanted = this.wantedRouteIds();
    const unwanted = [...this.store.summary.getState().parts.keys()].filter(
      (id) => !wanted.has(id),
    );
    if (unwanted.length === 0) return;

    // The rows go last, so that a sweep that breaks off is finished by the next.
    if (mapPacks.available) for (const routeId of unwanted) await mapPacks.remove(routeId);
    await this.store.dropParts(unwanted);
  }

  /** Maps come last: a weak signal should bring every route's track before any large download. */
  private lacking(): PartStatus[] {
    const { catalogue, mapPacks } = this.host;
    const { parts } = this.store.summary.getState();

    const lacking = [...this.wantedRouteIds()]
      .flatMap((id) => catalogue.routes.getState().byId.get(id) ?? [])
      .flatMap((route) => partStatusesOf(route, parts, mapPacks.available))
      .filter(({ state }) => state !== 'saved');

    return [
      ...lacking.filter(({ part }) => part !== 'map'),
      ...lacking.filter(({ part }) => part === 'map'),
    ];
  }

  private async fetchLacking(signal: AbortSignal): Promise<void> {
    for (const wanted of this.lacking()) {
      if (signal.aborted) return;

      const onProgress = (share: number): void =>
        this.activity.setState({ fetching: { routeId: wanted.route.id, share } });
      onProgress(0);

      await savePart(this.host, wanted, { signal, onProgress }).catch((failure: unknown) => {
        // A refusal concerns one route. Anything else would befall the others too.
        if (!isRefusal(failure)) throw failure;

        this.activity.setState({ failure });
      });
    }
  }
}
