import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { conditionApi } from '@cengia/core/conditions';
import { listApi, listItemApi } from '@cengia/core/lists';
import { tipApi } from '@cengia/core/tips';
import { readGpx } from '@cengia/core/tracks';

import { DEMO_ROUTES } from '../../dev/demo/routes';
import { TRIDENTINA } from '../support/factories';
import type { TestMember } from '../support/testServer';
import { NOON } from './support/clock';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { Site } from './support/site';

const { tower } = DEMO_ROUTES;
const TOWER = `/route/${tower.id}`;
const TIP = 'Fill your bottle at the hut';
const READY = 'Ready with no signal';
const SAVED = 'Saved on this phone';

test.use({ demoData: true });

function postTip(author: TestMember): Promise<{ id: string }> {
  return author.call(tipApi.create, { body: { id: randomUUID(), routeId: tower.id, text: TIP } });
}

async function makeList(owner: TestMember, routeIds: string[]): Promise<string> {
  const { id } = await owner.call(listApi.create, { body: { id: randomUUID(), name: 'Hut week' } });
  for (const routeId of routeIds) {
    await owner.call(listItemApi.add, { params: { id }, body: { routeId } });
  }

  return id;
}

async function save(phone: Phone): Promise<void> {
  await phone.button('Save for offline').click();
  await expect(phone.text(READY)).toBeVisible();
}

/** A browser needs its network to start the preview, so only the server is cut until it has. */
async function relaunchWithNoSignal(phone: Phone, server: Site, path: string): Promise<void> {
  await phone.page.route(`${server.url}/**`, (request) => request.abort());
  await phone.launch(path);
  await phone.setOffline(true);
}

test('a guest saves a route, and days later has it all with no signal', async ({
  phone,
  server,
}) => {
  server.setTime('2026-07-10T10:00:00Z');
  await phone.page.clock.install({ time: '2026-07-10T10:00:00Z' });
  const bruno = server.member('Bruno');
  await postTip(bruno);
  await bruno.call(conditionApi.create, {
    body: { id: randomUUID(), routeId: tower.id, date: '2026-07-09', conditions: ['wet_rock'] },
  });

  await phone.open(TOWER);
  await save(phone);
  await phone.page.clock.setSystemTime('2026-07-13T10:00:00Z');
  await relaunchWithNoSignal(phone, server, TOWER);

  await expect(phone.page.getByLabel(/^Height profile/)).toBeVisible();
  await expect(phone.text('Wet rock')).toBeVisible();
  await expect(phone.text('Saved copy · 3 days ago')).toBeVisible();
  await expect(phone.text(SAVED)).toBeVisible();
  await expect(phone.text(/^\d+\skB · Checked: 3 days ago$/)).toBeVisible();

  await phone.tab('Tips').click();
  await expect(phone.text(TIP)).toBeVisible();
  await expect(phone.text('Saved copy · 3 days ago')).toBeVisible();

  const offering = phone.page.waitForEvent('download');
  await phone.button('Export GPX').click();
  const file = await offering;
  expect(readGpx(readFileSync(await file.path(), 'utf8')).segments).toHaveLength(1);
});

test('a list that broke off says what is missing, and can go on', async ({ phone, server }) => {
  const listId = await makeList(server.member('Ada'), [TRIDENTINA.id, tower.id]);
  await phone.signIn('Ada', `/list/${listId}`);

  await phone.page.route(`**/routes/${tower.id}/tips*`, (request) => request.abort());
  await phone.button('Save for offline').click();
  await phone.button(/^Not fully saved/).click();

  await expect(phone.text('The server cannot be reached')).toBeVisible();
  await expect(phone.button(new RegExp(`${tower.name}.*Tips`))).toContainText('Tips: missing');
  await expect(phone.text('This route has no track yet')).toBeVisible();
  await expect(phone.text('Track: missing')).toBeHidden();

  await phone.page.unrouteAll();
  await phone.button('Continue saving').click();

  await expect(phone.text(READY)).toBeVisible();
  await expect(phone.text(/^2 of 2 routes/)).toBeVisible();
});

test('a pack is updated and removed from the settings', async ({ phone, server }) => {
  await phone.page.clock.setSystemTime(NOON);
  await phone.open(TOWER);
  await save(phone);

  await phone.follow('/settings');
  await phone.button(/^Saved for offline.*1 route/).click();
  await phone.button(new RegExp(`${tower.name}.*kB`)).click();

  await phone.page.route(`${server.url}/**`, (request) =>
    request.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.button('Update').click();
  await expect(phone.text(SAVED)).toBeVisible();
  await expect(phone.text(/Checked: Today$/)).toBeVisible();

  await postTip(server.member('Bruno'));
  await phone.page.unrouteAll();
  await phone.button('Update').click();
  await expect(phone.text(READY)).toBeVisible();

  await phone.setOffline(true);
  await phone.button(new RegExp(`${tower.name}.*Tips`)).click();
  await phone.tab('Tips').click();
  await expect(phone.text(TIP)).toBeVisible();

  await phone.tab('Guide').click();
  await phone.button('Remove from this phone').click();
  await phone.button('Remove').click();

  await expect(phone.button('Save for offline')).toBeVisible();

  await phone.setOffline(false);
  await relaunchWithNoSignal(phone, server, `${TOWER}?tab=tips`);
  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.text(TIP)).toBeHidden();
});

test("a friend's saved list opens by its link with no signal", async ({ phone, server }) => {
  const bruno = server.member('Bruno');
  const params = { id: await makeList(bruno, [tower.id]) };
  await bruno.call(listApi.edit, { params, body: { shared: true, note: 'Meet at the lift' } });

  await phone.page.clock.setSystemTime(NOON);
  await phone.open(`/list/${params.id}`);
  await save(phone);
  await relaunchWithNoSignal(phone, server, `/list/${params.id}`);

  await expect(phone.text('Meet at the lift')).toBeVisible();
  await expect(phone.text('Saved copy · Today')).toBeVisible();

  await phone.button('Show on map').click();
  await expect(phone.page.getByRole('img', { name: /^North is up/ })).toBeVisible();
});
