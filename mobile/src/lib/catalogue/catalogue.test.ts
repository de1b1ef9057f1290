import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import { routeApi } from '@cengia/core/routes';
import { backUp } from '@cengia/server/features/backups/backUp';
import { restore } from '@cengia/server/features/backups/restore';
import { memoryDatabases } from '@test/support/memoryDevice';
import { serverForTest } from '@test/support/serverForTest';
import { expect, it } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { deviceMigrations } from '@/src/lib/db/migrations';
import { Preferences } from '@/src/lib/db/preferences';

import { Catalogue } from './catalogue';

it('takes a route that a restored server has lost off the map, and keeps its name', async () => {
  const device = await Database.open(await memoryDatabases().open('device.db'), deviceMigrations);
  const preferences = await Preferences.load(device);
  const catalogue = await Catalogue.load(device, preferences);

  const { app, ctx, guest, member } = await serverForTest();
  const backup = await backUp(ctx);
  const facts = { name: 'Demo ferrata', country: 'IT', region: 'Veneto', lat: 46, lng: 12 };
  const { id } = await member('Mo', 'moderator').call(routeApi.create, {
    body: { ...facts, id: randomUUID(), difficulty: 2 },
  });
  await catalogue.sync(guest);
  expect(catalogue.routes.getState().listed).toHaveLength(bundledRoutes.length + 1);

  await app.close();
  await restore(ctx.dataDir, backup.folder);
  await catalogue.sync((await serverForTest({ dataDir: ctx.dataDir })).guest);

  for (const { routes } of [catalogue, await Catalogue.load(device, preferences)]) {
    expect(routes.getState().listed).toHaveLength(bundledRoutes.length);
    expect(routes.getState().byId.get(id)).toMatchObject({ name: facts.name, retired: true });
  }
});
