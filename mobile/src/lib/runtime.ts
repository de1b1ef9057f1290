import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type CallApi, createClient, createHttp } from './api/client';
import { createQueryClient, OWN, readAgain, REMOTE } from './api/queries';
import { Session } from './auth/session';
import { Catalogue } from './catalogue/catalogue';
import { Database } from './db/database';
import { deviceMigrations } from './db/migrations';
import { Preferences } from './db/preferences';
import { followLanguage } from './i18n';
import { followLists } from './packs/followLists';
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
  /** Syncs the catalogue, the packs and the member's data. A failure waits for the next chance. */
  refresh: () => Promise<void>;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const device = await Database.open(await services.databases.open('device.db'), deviceMigrations);
  const preferences = await Preferences.load(device);
  // At once, so that a failure further on is told in the chosen language.
  followLanguage(preferences);

  const catalogue = await Catalogue.load(device, preferences);

  const queries = createQueryClient(services.connection);
  const http = createHttp(services.apiUrl);
  const callAsGuest = createClient(http);
  const packStore = await PackStore.load(device);
  const packs = new Packs({ ...services, callAsGuest, catalogue, store: packStore });

  const host = {
    ...services,
    http,
    devicePreferences: preferences,
    newId: randomUUID,
    onChange,
    onDelivered,
    onErased: (memberId: string) => packs.forget(memberId),
  };
  const session = new Session(host, services.secrets);

  const call: CallApi = (...request) => (session.account?.call ?? callAsGuest)(...request);

  function refreshCatalogue(): Promise<void> {
    // Packs come second, since the catalogue tells which tracks have changed.
    return catalogue
      .sync(call)
      .catch(() => undefined)
      .then(() => void packs.resume());
  }

  async function refresh(): Promise<void> {
    if (!services.connection.isOnline()) return;

    void session.endFormerSignIns();
    await Promise.all([session.account?.sync.now(), refreshCatalogue()]);
  }

  async function onChange(topics: string[]): Promise<void> {
    await Promise.all(topics.map((topic) => readAgain(queries, [OWN, topic], 'all')));

    if (session.account) followLists(packs, session.account, topics).catch(() => undefined);
  }

  function onDelivered(): void {
    void readAgain(queries, [REMOTE], 'active');
    void refreshCatalogue();
  }

  // What one person loaded must never show to the next.
  session.state.subscribe((now, before) => {
    if (now.account !== before.account) queries.clear();
  });
  await session.resume();

  return { call, catalogue, packs, preferences, queries, session, refresh };
}
