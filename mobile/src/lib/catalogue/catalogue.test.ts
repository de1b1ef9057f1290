import { randomUUID } from 'node:crypto';

import { parseKnown } from '@cengia/core/api';
import { bundledRoutes } from '@cengia/core/catalogue';
import { HOUR_MS } from '@cengia/core/days';
import { type Route, routeApi } from '@cengia/core/routes';
import { startEpoch } from '@cengia/server/features/sync/epochs';
import { byCopyOfFolder } from '@test/support/goingBack';
import { memoryDatabases } from '@test/support/memoryDevice';
import { serverForTest } from '@test/support/serverForTest';
import { beforeEach, expect, it } from 'vitest';

import type { CallApi } from '@/src/lib/api/client';
import { Database } from '@/src/lib/db/database';
import { deviceMigrations } from '@/src/lib/db/migrations';
import { Preferences } from '@/src/lib/db/preferences';
import type { SqlFile } from '@/src/lib/services/databases';

import { Catalogue } from './catalogue';

const BUNDLED = bundledRoutes[0] as Route;

let file: SqlFile;

beforeEach(async () => {
  file = await memoryDatabases().open('device.db');
});

async function launch(): Promise<Catalogue> {
  const device = await Database.open(file, deviceMigrations);

  return Catalogue.load(device, await Preferences.load(device));
}

it('takes a route that was lost with a data folder off the map, and keeps its name', async () => {
  const catalogue = await launch();

  const server = await serverForTest();
  const { guest, member } = server;
  const back = await byCopyOfFolder(server.ctx);
  const facts = { name: 'Demo ferrata', country: 'IT', region: 'Veneto', lat: 46, lng: 12 };
  const { id } = await member('Mo', 'moderator').call(routeApi.create, {
    body: { ...facts, id: randomUUID(), difficulty: 2 },
  });
  await catalogue.sync(guest);
  expect(catalogue.routes.getState().listed).toHaveLength(bundledRoutes.length + 1);

  const earlier = await back(server);

  // A new server dates its routes a millisecond apart, so for a second they run ahead of the clock.
  earlier.ctx.now = () => new Date(Date.now() + HOUR_MS);
  startEpoch(earlier.ctx);
  await catalogue.sync(earlier.guest);

  for (const { routes } of [catalogue, await launch()]) {
    expect(routes.getState().listed).toHaveLength(bundledRoutes.length);
    expect(routes.getState().byId.get(id)).toMatchObject({ name: facts.name, retired: true });
  }
});

it("keeps a moderator's new route from its reply, and still fetches the changes before it", async () => {
  const { guest, member } = await serverForTest();
  const { call } = member('Mo', 'moderator');
  await (await launch()).sync(guest);
  await call(routeApi.edit, { params: BUNDLED, body: { name: 'Renamed' } });

  const facts = { name: 'Demo ferrata', country: 'IT', region: 'Veneto', lat: 46, lng: 12 };
  const { id } = await (await launch()).keepingReplies(call)(routeApi.create, {
    body: { ...facts, id: randomUUID(), difficulty: 2 },
  });

  const catalogue = await launch();
  expect(catalogue.routes.getState().byId.get(id)).toMatchObject(facts);

  await catalogue.sync(guest);
  expect(catalogue.routes.getState().byId.get(BUNDLED.id)?.name).toBe('Renamed');
});

it('passes over the values that only a later release knows', async () => {
  const later = {
    ...BUNDLED,
    name: 'Renamed',
    features: ['bridge', 'hammock'],
    cautions: ['bears'],
    aspect: 'NNE',
    landmarks: [{ kind: 'spring', name: null, lat: 46, lng: 12, altM: null }],
  };
  const reply = parseKnown(routeApi.changed.reply, { items: [later], next: null });
  const catalogue = await launch();

  await catalogue.sync((async () => reply) as CallApi);

  expect(catalogue.routes.getState().byId.get(BUNDLED.id)).toMatchObject({
    name: 'Renamed',
    features: ['bridge'],
    cautions: [],
    aspect: null,
    landmarks: [],
  });
});

it('gives routes that 0.1.2 stored the new facts, keeps their edits and fetches them again', async () => {
  const released = {
    name: 'Old name',
    altNames: [],
    country: 'IT',
    region: 'Veneto',
    lat: 46,
    lng: 12,
    municipality: null,
    massif: null,
    difficulty: 2,
    sourceGrade: null,
    features: [],
    lengthM: null,
    gainM: 123,
    altMinM: null,
    altMaxM: null,
    durationMin: null,
    access: null,
    trailhead: null,
    startsAt: null,
    endsAt: null,
    trails: [],
    hut: null,
    parkingLat: null,
    parkingLng: null,
    osm: [],
    sat: null,
    modelLabelled: [],
    gpxUrl: null,
    checkinCount: 7,
    avgRating: null,
    ratingCount: 0,
    retired: false,
    closure: { reason: 'Landslide', checkedOn: '2027-01-02' },
    editedFacts: ['gainM', 'closure'],
    updatedAt: '2099-01-01T00:00:00.000Z',
  };
  await Database.open(file, deviceMigrations.slice(0, 1));

  for (const id of [BUNDLED.id, 'added-by-a-moderator']) {
    const row = [id, released.updatedAt, JSON.stringify({ ...released, id })];
    await file.query('INSERT INTO routes VALUES (?, ?, ?)', row);
  }

  const catalogue = await launch();
  const { byId } = catalogue.routes.getState();
  const { name, dayFrom, landmarks } = BUNDLED;
  const kept = { gainM: 123, closure: released.closure, checkinCount: 7 };

  expect(byId.get(BUNDLED.id)).toMatchObject({ ...kept, name, dayFrom, landmarks });
  expect(byId.get('added-by-a-moderator')).toMatchObject({ ...kept, dayMin: null, cautions: [] });

  await catalogue.sync((await serverForTest()).guest);
  expect(catalogue.routes.getState().byId.get(BUNDLED.id)?.checkinCount).toBe(0);

  // They are carried over once, and not dated back at every launch.
  expect((await launch()).routes.getState().byId.get(BUNDLED.id)).toEqual(
    catalogue.routes.getState().byId.get(BUNDLED.id),
  );
});
