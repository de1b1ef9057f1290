import { randomUUID } from 'node:crypto';

import { routeApi } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { DEMO_ROUTES } from '@cengia/dev/demo/routes';
import { drawClimb } from '@cengia/dev/demo/tracks';
import { attachTrack } from '@cengia/server/features/tracks/queries';
import { fakeMapPacks } from '@test/screens/fakes/mapPacks';
import { TRIDENTINA } from '@test/support/factories';
import { memoryDatabases, switchableConnection } from '@test/support/memoryDevice';
import { serverForTest } from '@test/support/serverForTest';
import type { TestServer } from '@test/support/testServer';
import { beforeEach, expect, it, vi } from 'vitest';

import type { CallApi } from '@/src/lib/api/client';
import { ApiError } from '@/src/lib/api/errors';
import { Catalogue } from '@/src/lib/catalogue/catalogue';
import { Database } from '@/src/lib/db/database';
import { deviceMigrations } from '@/src/lib/db/migrations';
import { Preferences } from '@/src/lib/db/preferences';
import { fetchTrackText } from '@/src/lib/tracks/trackText';

import { MapFailure } from './download';
import { Packs } from './packs';
import { PackStore } from './store';
import { ANYONE } from './tables';

const { tower, ledges } = DEMO_ROUTES;
const WEEKEND = { ownerId: 'ada', id: 'weekend', name: 'Weekend', routeIds: [tower.id, ledges.id] };
const WHOLE = ['conditions', 'map', 'tips', 'track'];

const unreachable: CallApi = () => Promise.reject(new ApiError(null, 'unreachable', 'No answer'));

let server: TestServer;
let database: Database;
let catalogue: Catalogue;
let mapPacks: ReturnType<typeof fakeMapPacks>;

beforeEach(async () => {
  server = await serverForTest({ demoData: 'routes' });
  database = await Database.open(await memoryDatabases().open('device.db'), deviceMigrations);
  catalogue = await Catalogue.load(database, await Preferences.load(database));
  mapPacks = fakeMapPacks();
  await catalogue.sync(server.guest);
});

async function launch(callAsGuest = server.guest): Promise<Packs> {
  const store = await PackStore.load(database);

  return new Packs({ callAsGuest, catalogue, connection: switchableConnection(), mapPacks, store });
}

function partsOf({ store }: Packs, routeId: string): string[] {
  return (store.summary.getState().parts.get(routeId) ?? []).map(({ part }) => part).sort();
}

it('goes on after a relaunch where the signal gave out, and fetches nothing twice', async () => {
  let answersLeft = 4;
  const first = await launch((...call) =>
    (answersLeft-- > 0 ? server.guest : unreachable)(...call),
  );
  await first.save(WEEKEND);
  await first.resume();

  expect(partsOf(first, ledges.id)).toEqual(['track']);
  expect(first.activity.getState().failure).toMatchObject({ code: 'unreachable' });

  const call = vi.fn(server.guest);
  const second = await launch(call as CallApi);
  await second.resume();

  expect([partsOf(second, tower.id), partsOf(second, ledges.id)]).toEqual([WHOLE, WHOLE]);
  expect(call).toHaveBeenCalledTimes(2);
});

it('keeps a route that is in two packs until both are gone', async () => {
  const packs = await launch();
  await packs.save(WEEKEND);
  await packs.save({ ownerId: ANYONE, id: 'tower', name: 'Tower', routeIds: [tower.id] });
  await packs.resume();

  await packs.forget('ada');
  await packs.resume();

  expect([partsOf(packs, tower.id), partsOf(packs, ledges.id)]).toEqual([WHOLE, []]);
  expect([...mapPacks.areas.keys()]).toEqual([tower.id]);

  await packs.remove(ANYONE, 'tower');
  await packs.resume();

  expect([partsOf(await launch(), tower.id), mapPacks.areas.size]).toEqual([[], 0]);
});

it('asks for no track where there is none, and for no map in a build without one', async () => {
  mapPacks.available = false;
  const packs = await launch();
  await packs.save({ ...WEEKEND, routeIds: [TRIDENTINA.id] });
  await packs.resume();

  expect(partsOf(packs, TRIDENTINA.id)).toEqual(['conditions', 'tips']);
  expect(packs.activity.getState().failure).toBeNull();
});

it('has every track by the time that a map fails', async () => {
  mapPacks.save = () => Promise.reject(new Error('Disk full'));
  const packs = await launch();
  await packs.save(WEEKEND);
  await packs.resume();

  expect(partsOf(packs, ledges.id)).toEqual(['conditions', 'tips', 'track']);
  expect(packs.activity.getState().failure).toBeInstanceOf(MapFailure);
});

it("does not keep a Wi-Fi's login page as a track", async () => {
  const packs = await launch((async () => '<html><body>Log in</body></html>') as CallApi);
  await packs.save(WEEKEND);
  await packs.resume();

  expect(partsOf(packs, tower.id)).toEqual([]);
});

it('saves tips past the first page, and keeps them through an update that fails', async () => {
  const ada = server.member('Ada');
  for (let count = 0; count < 25; count++) {
    const body = { id: randomUUID(), routeId: tower.id, text: `Tip number ${count}` };
    await ada.call(tipApi.create, { body });
  }

  const atHome = await launch();
  await atHome.save(WEEKEND);
  await atHome.resume();

  const atTheHut = await launch(unreachable);
  await atTheHut.update(WEEKEND.routeIds);
  await atTheHut.resume();

  const saved = await atTheHut.store.readPart(tower.id, 'tips');
  expect(saved?.content.match(/Tip number/g)).toHaveLength(25);
});

it('drops a saved tip that has been taken down, once the route is seen with a signal', async () => {
  const ada = server.member('Ada');
  const body = { id: randomUUID(), routeId: tower.id, text: 'Second thoughts' };
  await ada.call(tipApi.create, { body });
  const packs = await launch();
  await packs.save(WEEKEND);
  await packs.resume();

  expect((await packs.store.readPart(tower.id, 'tips'))?.content).toContain(body.text);

  await ada.call(tipApi.remove, { params: { id: body.id } });
  await packs.freshen(await server.guest(routeApi.get, { params: { id: tower.id } }), 'tips');

  expect((await packs.store.readPart(tower.id, 'tips'))?.content).not.toContain(body.text);
});

it('marks the saved track when a newer one is out of reach, and replaces it when it can', async () => {
  const packs = await launch();
  await packs.save(WEEKEND);
  await packs.resume();

  const track = { segments: [drawClimb({ ...tower.climb, walls: 5 })], creditsOsm: false };
  attachTrack(server.ctx, { routeId: tower.id, source: 'gpx', track });
  await catalogue.sync(server.guest);
  const route = await server.guest(routeApi.get, { params: { id: tower.id } });

  const older = await fetchTrackText(unreachable, packs.store, route);
  await packs.resume();
  const newer = await fetchTrackText(unreachable, packs.store, route);

  expect([older.outdated, newer.outdated]).toEqual([true, false]);
  expect(newer.text).not.toBe(older.text);
});
