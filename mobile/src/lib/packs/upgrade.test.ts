import { bundledRoutes } from '@cengia/core/catalogue';
import { routeSchema } from '@cengia/core/routes';
import { TRIDENTINA } from '@test/support/factories';
import { serverForTest } from '@test/support/serverForTest';
import { WiredPhone } from '@test/support/wiredPhone';
import { expect, it } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { deviceMigrations } from '@/src/lib/db/migrations';

import { partStatusesOf } from './inventory';

const { id } = TRIDENTINA;
const AT = '2025-07-10T10:00:00.000Z';
const GPX = '<gpx><trk><name>"Pisciadù"</name>\n</trk></gpx>';

const route = routeSchema.parse({
  ...bundledRoutes.find((each) => each.id === id),
  gpxUrl: '/track.gpx?v=1',
});
const mapEdition = [route.gpxUrl, route.lat, route.lng, route.parkingLat, route.parkingLng].join();

const author = { id: 'bruno', displayName: 'Bruno', avatarUrl: null };
const tip = {
  id: 't',
  userId: 'bruno',
  routeId: id,
  text: 'Start early',
  status: 'visible',
  createdAt: AT,
  author,
};
const sighting = {
  id: 's',
  source: 'conditionReport',
  date: '2025-07-09',
  conditions: ['wet_rock', 'damaged_cable'],
  createdAt: AT,
  author,
};

/** A phone on which 0.1.2 has saved a route: alone, with Favourites and with a list. */
async function phoneOfFirstRelease(): Promise<WiredPhone> {
  const phone = new WiredPhone((await serverForTest()).url);
  const file = await phone.host.databases.open('device.db');
  await Database.open(file, deviceMigrations.slice(0, 1));

  await file.query('INSERT INTO routes VALUES (?, ?, ?)', [id, AT, JSON.stringify(route)]);

  for (const packId of ['a-list', 'favourites', `route-${id}`]) {
    await file.query("INSERT INTO packs VALUES ('', ?, ?, ?)", [packId, packId, `["${id}"]`]);
  }

  for (const part of [
    ['track', route.gpxUrl, GPX],
    ['conditions', '', JSON.stringify({ items: [sighting], next: null, hazards: [sighting] })],
    ['tips', '', JSON.stringify({ items: [tip], next: null })],
    ['map', mapEdition, ''],
  ]) {
    await file.query(`INSERT INTO saved_parts VALUES ('${id}', ?, ?, 100, '${AT}', ?)`, part);
  }

  return phone;
}

it('opens what 0.1.2 saved with no signal, hazards included, and keeps its maps', async () => {
  const phone = await phoneOfFirstRelease();
  const { catalogue, packs, queries } = await phone.launch({ online: false });
  const { copies, store } = packs;

  const tips = await queries.infiniteQuery(copies.pages('tips', id));
  const conditions = await queries.infiniteQuery(copies.pages('conditions', id));
  const track = await queries.query(copies.track(id));
  const summary = store.summary.getState();

  expect(tips.pages).toMatchObject([{ items: [tip] }]);
  expect(conditions.pages).toMatchObject([{ items: [sighting] }]);
  expect(track).toEqual({ edition: route.gpxUrl, text: GPX });
  expect(catalogue.routes.getState().byId.get(id)?.hazards).toEqual([
    { hazard: 'damaged_cable', date: sighting.date },
  ]);

  expect(summary.packs.map(({ source }) => source)).toEqual(['sharedList', 'favourites', 'route']);
  expect(partStatusesOf(route, summary.parts, true)).toMatchObject([
    { part: 'track', state: 'saved' },
    { part: 'conditions', state: 'outdated' },
    { part: 'tips', state: 'outdated' },
    { part: 'map', state: 'saved' },
  ]);
});
