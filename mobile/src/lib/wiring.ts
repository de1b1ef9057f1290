import { isRecordType } from '@cengia/core/sync';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { type CallApi, createClient } from './api/client';
import { createQueryClient, OWN, readAgain, REMOTE } from './api/queries';
import { Session } from './auth/session';
import { Catalogue } from './catalogue/catalogue';
import type { Database } from './db/database';
import type { Preferences } from './db/preferences';
import { Packs } from './packs/packs';
import { PackStore } from './packs/store';
import type { Services } from './services';

/** The app's long-lived parts, opened once at launch. */
export interface Runtime {
  /** Calls the server as whoever is signed in at that moment. */
  call: CallApi;
  catalogue: Catalogue;
  packs: Packs;
  preferences: Preferences;
  queries: QueryClient;
  session: Session;
  /**
   * One round for the member's records, the catalogue and the saved routes. It needs no screen,
   * never rejects, and does not wait for maps.
   */
  refresh: () => Promise<void>;
}

interface Host extends Pick<
  Services,
  'connection' | 'databases' | 'files' | 'mapPacks' | 'secrets'
> {
  device: Database;
  preferences: Preferences;
  http: AxiosInstance;
  newId: () => string;
}

/** Whichever is the newer, a route's record or what a screen has read about it, the other follows. */
function keepInStep({ catalogue, packs, queries }: Runtime): void {
  catalogue.routes.subscribe((now, before) => {
    const hasChanged = (id: string): boolean => now.byId.get(id) !== before.byId.get(id);

    void queries.invalidateQueries({ predicate: ({ meta }) => hasChanged(String(meta?.about)) });
  });

  queries.getQueryCache().subscribe((event) => {
    const hasLoaded = event.type === 'updated' && event.action.type === 'success';

    if (hasLoaded && event.query.meta?.about && event.query.isActive()) void packs.refresh();
  });
}

export async function wireUp({ device, preferences, ...host }: Host): Promise<Runtime> {
  const catalogue = await Catalogue.load(device, preferences);
  const store = await PackStore.load(device);
  const queries = createQueryClient(host.connection);

  const callAsGuest = createClient(host.http);
  const call: CallApi = (...request) => (session.account?.call ?? callAsGuest)(...request);

  const packs: Packs = new Packs({
    ...host,
    call,
    callAsGuest,
    catalogue,
    queries,
    store,
    account: () => session.account,
  });
  const onErased = (memberId: string): Promise<void> => packs.forget(memberId);
  const session = new Session(
    { ...host, devicePreferences: preferences, onChange, onDelivered, onErased },
    host.secrets,
  );

  /** The round for routes that have joined a saved list. A write must not wait for it. */
  let joining = Promise.resolve();

  async function refresh(): Promise<void> {
    // Side by side, so that a photo on its way up holds back no closure.
    await Promise.all([session.account?.sync.now(), session.endFormerSignIns(), packs.refresh()]);
    await joining;
  }

  async function onChange(topics: string[]): Promise<void> {
    await Promise.all(topics.map((topic) => readAgain(queries, [OWN, topic], 'all')));

    // A failure here is for the next round to report.
    const changed = topics.some(isRecordType) && (await packs.followRecords().catch(() => false));
    if (changed) joining = packs.refresh();
  }

  function onDelivered(): void {
    void readAgain(queries, [REMOTE], 'active');
    void packs.refresh();
  }

  await session.resume();

  session.state.subscribe((now, before) => {
    if (now.account === before.account) return;

    // What one person loaded must never show to the next.
    queries.clear();
    void packs.refresh();
  });

  const runtime = { call, catalogue, packs, preferences, queries, session, refresh };
  keepInStep(runtime);

  return runtime;
}
