import { massifsOf } from '@cengia/core/massifs';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { CallApi } from '@/src/lib/api/client';
import { hasStatus, isRefusal } from '@/src/lib/api/errors';
import type { Account } from '@/src/lib/auth/account';
import { oneAtATime } from '@/src/utils/oneAtATime';

import { Copies, type CopiesHost } from './copies';
import { holds, packsSeenBy, type PartStatus, partStatusesOf } from './inventory';
import { type MapsHost, SavedMaps } from './maps';
import { type Contents, contentsOf, massifPack, outingPacks, routePack, SOURCES } from './sources';
import type { PackStore } from './store';
import type { OwnedPack } from './tables';

/** For how long a check with the server counts as just now. */
export const JUST_NOW_MS = 10 * 60_000;

interface Host extends CopiesHost, MapsHost {
  call: CallApi;
  account: () => Account | null;
}

interface Activity {
  running: boolean;
  /** How many taps on Save or Update wait for their round. */
  asked: number;
  /** The last check with the server failed, or one was asked for that has not been made. */
  unchecked: boolean;
  /** Why the last round left something out. */
  failure: unknown;
}

/**
 * Keeps routes on the phone. A pack is written down before anything is fetched, and each round
 * works out afresh what is lacking, so a lost signal or a closed app costs only the part in hand.
 */
export class Packs {
  readonly activity = createStore<Activity>(() => ({
    running: false,
    asked: 0,
    unchecked: false,
    failure: null,
  }));
  readonly store: PackStore;
  readonly copies: Copies;
  readonly maps: SavedMaps;

  private readonly following = new Mutex();

  constructor(private readonly host: Host) {
    this.store = host.store;
    this.copies = new Copies(host, (name) => this.inUse().some((pack) => holds(pack, name)));
    this.maps = new SavedMaps(host, () => this.mapsDue());
  }

  /**
   * Syncs the catalogue, which tells what has changed, and fetches that for the saved routes. It
   * never rejects, and does not wait for maps.
   */
  readonly refresh = oneAtATime(async () => {
    this.activity.setState({ running: true });

    try {
      await this.followRecords();
      if (this.host.connection.isOnline()) await this.check();
      if (this.host.connection.isOnline()) await this.fetchLacking();

      this.activity.setState({ failure: null });
    } catch (failure) {
      this.activity.setState({ failure });
    }

    await this.sweep().catch((failure: unknown) => this.activity.setState({ failure }));
    void this.maps.catchUp();
    this.activity.setState({ running: false });
  });

  async save(pack: OwnedPack): Promise<void> {
    // First, or routes that another pack holds would be called ready without a check.
    this.activity.setState({ unchecked: true });
    await this.store.putPack(pack);

    void this.update();
    await this.copies.keepLoaded(pack);
  }

  /** A round that the member asked for, and that screens show. */
  async update(): Promise<void> {
    this.activity.setState(({ asked }) => ({ asked: asked + 1 }));
    await this.refresh();
    this.activity.setState(({ asked }) => ({ asked: asked - 1 }));
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.store.dropPack(ownerId, id);
    await this.clearAway();
  }

  /** A pack names a member's lists and plans, so it leaves the phone with them. */
  async forget(memberId: string): Promise<void> {
    await this.store.dropOwner(memberId);
    await this.clearAway();
  }

  /** Brings the member's packs into line with their records. True if any has changed. */
  followRecords(): Promise<boolean> {
    return this.following.runExclusive(async () => {
      const account = this.host.account();
      const { packs: before } = this.store.summary.getState();
      if (!account?.isFilled()) return false;

      const { byId } = this.host.catalogue.routes.getState();
      const own = before.filter(({ ownerId }) => ownerId === account.id);
      const due = await account.store.read((draft) => outingPacks(draft, byId));

      for (const pack of due.filter(({ id }) => own.every((held) => held.id !== id))) {
        await this.store.putPack({ ...pack, ownerId: account.id });
      }

      for (const pack of own) {
        const { id, source } = pack;
        const contents =
          source === 'outing'
            ? (due.find((each) => each.id === id) ?? null)
            : await account.store.read((draft) => SOURCES[source](draft, id));

        await this.follow(pack, contents);
      }

      return this.store.summary.getState().packs !== before;
    });
  }

  private inUse(): OwnedPack[] {
    return packsSeenBy(this.store.summary.getState().packs, this.host.account()?.id);
  }

  private async follow(pack: OwnedPack, contents: Contents): Promise<void> {
    const now = contents && { ...pack, ...contents };

    if (!now) await this.remove(pack.ownerId, pack.id);
    else if (JSON.stringify(now) !== JSON.stringify(pack)) await this.store.changePack(now);
  }

  private async check(): Promise<void> {
    const { catalogue, call } = this.host;

    try {
      await catalogue.sync(call);
      await this.followMerges();
      await this.followMassifs();
      await this.followLinks();
      this.activity.setState({ unchecked: false });
    } catch (error) {
      this.activity.setState({ unchecked: true });
      throw error;
    }
  }

  /** A list follows a merged route through its records. A route saved by itself has none. */
  private async followMerges(): Promise<void> {
    const { byId } = this.host.catalogue.routes.getState();

    for (const pack of this.inUse().filter(({ source }) => source === 'route')) {
      const kept = byId.get(byId.get(pack.routeIds[0] ?? '')?.mergedInto ?? '');
      if (!kept) continue;

      await this.store.putPack({ ...pack, ...routePack(kept) });
      await this.remove(pack.ownerId, pack.id);
    }
  }

  /** One that has lost its name keeps the routes that were saved, since someone counts on them. */
  private async followMassifs(): Promise<void> {
    const { listed } = this.host.catalogue.routes.getState();

    for (const pack of this.inUse().filter(({ source }) => source === 'massif')) {
      const current = massifsOf(listed).all.map(massifPack);

      await this.follow(pack, current.find(({ id }) => id === pack.id) ?? {});
    }
  }

  private async followLinks(): Promise<void> {
    const mostAgeMs = this.activity.getState().asked > 0 ? 0 : JUST_NOW_MS / 2;
    const since = new Date(Date.now() - mostAgeMs).toISOString();

    for (const pack of this.inUse().filter(({ source }) => source === 'sharedList')) {
      try {
        const list = await this.copies.renewSharedList(pack.id, since);
        if (list) await this.follow(pack, contentsOf(list));
      } catch (error) {
        if (!hasStatus(error, 403) && !hasStatus(error, 404)) throw error;

        await this.follow(pack, null);
      }
    }
  }

  private lacking(): PartStatus[] {
    const { catalogue, mapPacks } = this.host;
    const { parts } = this.store.summary.getState();

    return [...new Set(this.inUse().flatMap(({ routeIds }) => routeIds))]
      .flatMap((id) => catalogue.routes.getState().byId.get(id) ?? [])
      .flatMap((route) => partStatusesOf(route, parts, mapPacks.available))
      .filter(({ state }) => state !== 'saved');
  }

  /** Maps come last: a weak signal should bring every route's track before any large download. */
  private mapsDue(): PartStatus[] {
    const { failure } = this.activity.getState();

    return failure && !isRefusal(failure)
      ? []
      : this.lacking().filter(({ part }) => part === 'map');
  }

  private async fetchLacking(): Promise<void> {
    const refusals: unknown[] = [];

    for (const { route, part } of this.lacking()) {
      if (part === 'map') continue;

      await this.copies.renew(part, route.id).catch((error: unknown) => {
        // A refusal concerns one route. Anything else would befall the others too.
        if (!isRefusal(error)) throw error;

        refusals.push(error);
      });
    }

    if (refusals.length > 0) throw refusals[0];
  }

  private async sweep(): Promise<void> {
    for (const unheld of this.store.unheldParts()) {
      if (unheld.part !== 'map') await this.store.dropPart(unheld);
    }
  }

  private async clearAway(): Promise<void> {
    await this.sweep();

    this.maps.breakOff();
    void this.maps.catchUp();
  }
}
