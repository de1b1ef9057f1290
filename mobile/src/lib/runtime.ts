import { randomUUID } from 'expo-crypto';

import { createHttp } from './api/client';
import { Database } from './db/database';
import { deviceMigrations } from './db/migrations';
import { Preferences } from './db/preferences';
import { followLanguage } from './i18n';
import type { Services } from './services';
import { type Runtime, wireUp } from './wiring';

export type { Runtime };

export async function openRuntime(services: Services): Promise<Runtime> {
  const device = await Database.open(await services.databases.open('device.db'), deviceMigrations);
  const preferences = await Preferences.load(device);
  // At once, so that a failure further on is told in the chosen language.
  followLanguage(preferences);

  const http = createHttp(services.apiUrl);

  return await wireUp({ ...services, device, preferences, http, newId: randomUUID });
}
