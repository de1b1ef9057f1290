import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import { conditionApi } from '@cengia/core/conditions';
import { localDay } from '@cengia/core/days';
import { routeApi } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { DEMO_ROUTES } from '@cengia/dev/demo/routes';
import { drawClimb } from '@cengia/dev/demo/tracks';
import { attachTrack } from '@cengia/server/features/tracks/queries';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { aConditionReport } from '@test/support/conditions';
import { TRIDENTINA } from '@test/support/factories';
import { serverForTest } from '@test/support/serverForTest';
import type { TestServer } from '@test/support/testServer';
import { WiredPhone } from '@test/support/wiredPhone';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import type { Runtime } from '@/src/lib/wiring';

import { ANYONE } from './tables';

const { tower, ledges } = DEMO_ROUTES;
const WHOLE = ['conditions', 'map', 'tips', 'track'];
const BUSY = { status: 503, data: { code: 'busy', message: 'Busy' } };

let server: TestServer;
let phone: WiredPhone;
let app: Runtime;

beforeEach(async () => {
  server = await serverForTest({ demoData: 'routes' });
  phone = new WiredPhone(server.url);
  app = await phone.launch();
  await app.refresh();
});

/** Gives what the round asked the server for. */
async function round(): Promise<string[]> {
  phone.asked.length = 0;
  await app.refresh();
  await app.packs.maps.catchUp();

  return phone.asked;
}

async function save(routeIds: string[], id = 'saved'): Promise<void> {
  await app.packs.save({ ownerId: ANYONE, id, source: 'route', name: id, routeIds });
  await round();
}

function partsOf(routeId: string): string[] {
  const { parts } = app.packs.store.summary.getState();

  return (parts.get(routeId) ?? []).map(({ part }) => part).sort();
}

function postTip(text: string, author = 'Bruno'): Promise<{ id: string }> {
  const body = { id: randomUUID(), routeId: tower.id, text };

  return server.member(author).call(tipApi.create, { body });
}

async function tipsAtTheHut(): Promise<string[]> {
  const { queries, packs } = await phone.launch({ online: false });
  const { pages } = await queries.infiniteQuery(packs.copies.pages('tips', tower.id));

  return pages.flatMap(({ items }) => items.map(({ text }) => text));
}

function replaceTrack(): void {
  const track = { segments: [drawClimb({ ...tower.climb, walls: 5 })], creditsOsm: false };

  attachTrack(server.ctx, { routeId: tower.id, source: 'gpx', track });
}

it('saves the closure and the track that came since the last round', async () => {
  const closure = { reason: 'Rockfall', checkedOn: '2025-07-01' };
  replaceTrack();
  const { gpxUrl } = await server
    .member('Mo', 'moderator')
    .call(routeApi.edit, { params: tower, body: { closure } });
  await save([tower.id]);

  const { catalogue, packs, queries } = await phone.launch({ online: false });

  expect(catalogue.routes.getState().byId.get(tower.id)?.closure).toEqual(closure);
  expect(await queries.query(packs.copies.track(tower.id))).toMatchObject({ edition: gpxUrl });
});

it('asks once when none of 50 saved routes has changed, and then only for what has', async () => {
  await save([tower.id, ...bundledRoutes.slice(0, 49).map(({ id }) => id)]);
  app = await phone.launch();

  expect(await round()).toEqual(['/routes']);

  const date = localDay(new Date());
  const body = aConditionReport({ routeId: tower.id, date, conditions: ['damaged_cable'] });
  await server.member('Bruno').call(conditionApi.create, { body });

  expect(await round()).toEqual(['/routes', `/routes/${tower.id}/conditions`]);

  const { catalogue, packs, queries } = await phone.launch({ online: false });
  const { pages } = await queries.infiniteQuery(packs.copies.pages('conditions', tower.id));

  expect(pages).toMatchObject([{ items: [{ id: body.id }] }]);
  expect(catalogue.routes.getState().byId.get(tower.id)?.hazards).toEqual([
    { hazard: 'damaged_cable', date },
  ]);
});

it('goes on after a relaunch where the signal gave out, and fetches nothing twice', async () => {
  phone.interfere = (path) => (path === `/routes/${ledges.id}/conditions` ? BUSY : undefined);
  await save([tower.id, ledges.id]);

  expect(partsOf(ledges.id)).toEqual(['track']);
  expect(app.packs.activity.getState().failure).toMatchObject({ code: 'busy' });

  phone.interfere = () => undefined;
  app = await phone.launch();

  expect(await round()).toHaveLength(3);
  expect([partsOf(tower.id), partsOf(ledges.id)]).toEqual([WHOLE, WHOLE]);
});

it('keeps a route that is in two packs until both are gone', async () => {
  await save([tower.id, ledges.id], 'weekend');
  await save([tower.id], 'tower');
  await app.packs.remove(ANYONE, 'weekend');
  await round();

  expect([partsOf(tower.id), partsOf(ledges.id)]).toEqual([WHOLE, []]);
  expect([...phone.mapPacks.areas.keys()]).toEqual([tower.id]);

  await app.packs.remove(ANYONE, 'tower');
  await round();
  app = await phone.launch();

  expect([partsOf(tower.id), phone.mapPacks.areas.size]).toEqual([[], 0]);
});

it('asks for no track where there is none, and for no map in a build without one', async () => {
  phone.mapPacks.available = false;
  await save([TRIDENTINA.id]);

  expect(partsOf(TRIDENTINA.id)).toEqual(['conditions', 'tips']);
  expect(app.packs.activity.getState()).toMatchObject({ failure: null, unchecked: false });
});

it('has every track by the time that a map fails', async () => {
  phone.mapPacks.save = () => Promise.reject(new Error('Disk full'));
  await save([tower.id, ledges.id]);

  expect(partsOf(ledges.id)).toEqual(['conditions', 'tips', 'track']);
  expect(app.packs.maps.activity.getState().failed).toBe(true);
});

it('brings news while a map is still on its way', async () => {
  await save([tower.id]);
  phone.mapPacks.save = () => new Promise(() => undefined);
  replaceTrack();
  await app.refresh();

  await postTip('The bridge is back');
  await app.refresh();

  expect(app.packs.maps.activity.getState().fetching).toMatchObject({ routeId: tower.id });
  expect(await tipsAtTheHut()).toEqual(['The bridge is back']);
});

it("does not keep a Wi-Fi's login page as a track", async () => {
  const login = { status: 200, data: '<html><body>Log in</body></html>' };
  phone.interfere = (path) => (path === '/routes' ? undefined : login);
  await save([tower.id]);

  expect(partsOf(tower.id)).toEqual([]);
});

it('saves tips past the first page, and keeps everything through an update that fails', async () => {
  for (let count = 0; count < 25; count++) await postTip(`Tip number ${count}`, `Guide ${count}`);
  await save([tower.id]);

  await postTip('One more');
  replaceTrack();
  phone.interfere = (path) => (path === '/routes' ? undefined : BUSY);
  await app.packs.update();

  expect(partsOf(tower.id)).toEqual(WHOLE);
  expect(await tipsAtTheHut()).toHaveLength(25);
});

it('has an open screen follow a change, and saves what that screen fetched', async () => {
  const { id } = await postTip('Second thoughts');
  await save([tower.id]);

  const screen = new InfiniteQueryObserver(app.queries, app.packs.copies.pages('tips', tower.id));
  onTestFinished(screen.subscribe(() => undefined));
  await expect.poll(() => screen.getCurrentResult().isFetching).toBe(false);
  await app.refresh();

  await server.member('Bruno').call(tipApi.remove, { params: { id } });
  const asked = await round();

  expect(asked.filter((path) => path !== '/routes')).toEqual([`/routes/${tower.id}/tips`]);
  expect(screen.getCurrentResult().data?.pages).toMatchObject([{ items: [] }]);
  expect(await tipsAtTheHut()).toEqual([]);
});

it('saves the route that a saved one is merged into', async () => {
  await save([ledges.id]);
  await server
    .member('Mo', 'moderator')
    .call(routeApi.merge, { params: ledges, body: { into: tower.id } });
  await round();

  expect([partsOf(ledges.id), partsOf(tower.id)]).toEqual([[], WHOLE]);
  expect(app.packs.store.summary.getState().packs).toMatchObject([{ id: `route-${tower.id}` }]);
});
