import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { blockApi } from '@cengia/core/blocks';
import { conditionApi } from '@cengia/core/conditions';
import { listApi, listItemApi } from '@cengia/core/lists';
import { tipApi } from '@cengia/core/tips';
import { readGpx } from '@cengia/core/tracks';

import { DEMO_ROUTES } from '../../dev/demo/routes';
import { TRIDENTINA } from '../support/factories';
import type { TestMember } from '../support/testServer';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { Site } from './support/site';

const { tower, ledges } = DEMO_ROUTES;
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
  await phone.signIn('Ada');
  await phone.launch(`/list/${listId}`);

  await phone.page.route(`**/routes/${tower.id}/tips*`, (request) => request.abort());
  await phone.button('Save for offline').click();
  await phone.button(/^Not fully saved/).click();

  await expect(phone.text('The server cannot be reached')).toBeVisible();
  await expect(phone.button(new RegExp(tower.name))).toContainText('Tips: missing');
  await expect(phone.text('This route has no track yet')).toBeVisible();
  await expect(phone.text('Track: missing')).toBeHidden();

  await phone.page.unrouteAll();
  await phone.button('Continue saving').click();

  await expect(phone.text(READY)).toBeVisible();
  await expect(phone.text(/^2 of 2 routes/)).toBeVisible();
});

test('a route that joins a saved list is fetched when the signal returns', async ({ phone }) => {
  await phone.signIn('Ada');
  await phone.launch(TOWER);
  await phone.button('Favourite').click();
  await expect(phone.button('Remove from Favourites')).toBeVisible();
  await phone.launch('/favourites');
  await save(phone);

  await phone.launch(`/route/${ledges.id}`);
  await phone.setOffline(true);
  await phone.button('Favourite').click();

  await expect(phone.text('Saved with “Favourites”')).toBeVisible();
  await expect(phone.text('Waiting for a signal')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.text(READY)).toBeVisible();
});

test('a pack is updated and removed from the settings', async ({ phone, server }) => {
  await phone.open(TOWER);
  await save(phone);

  await phone.launch('/settings');
  await phone.button(/^Saved for offline.*1 route/).click();
  await phone.button(new RegExp(tower.name)).click();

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
  await phone.button(new RegExp(tower.name)).click();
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

test("a member's blocks hold in saved tips, and their packs leave with them", async ({
  phone,
  server,
}) => {
  const [ada, bruno] = [server.member('Ada'), server.member('Bruno')];
  await postTip(bruno);
  await ada.call(blockApi.create, { body: { blockedId: bruno.id } });
  const listId = await makeList(ada, [ledges.id]);

  await phone.open(TOWER);
  await save(phone);
  await phone.signIn('Ada');
  await phone.launch(`/list/${listId}`);
  await save(phone);

  await relaunchWithNoSignal(phone, server, TOWER);
  await phone.tab('Tips').click();
  await expect(phone.text(/^Saved copy/)).toBeVisible();
  await expect(phone.text(TIP)).toBeHidden();

  await phone.setOffline(false);
  await phone.launch('/settings');
  await phone.button('Sign out').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.text('You are signed out')).toBeVisible();

  await phone.launch('/offline');
  await expect(phone.text(tower.name)).toBeVisible();
  await expect(phone.text('Hut week')).toBeHidden();
});

test("a friend's saved list opens by its link with no signal", async ({ phone, server }) => {
  const bruno = server.member('Bruno');
  const params = { id: await makeList(bruno, [tower.id]) };
  await bruno.call(listApi.edit, { params, body: { shared: true, note: 'Meet at the lift' } });

  await phone.open(`/list/${params.id}`);
  await save(phone);
  await relaunchWithNoSignal(phone, server, `/list/${params.id}`);

  await expect(phone.text('Meet at the lift')).toBeVisible();
  await expect(phone.text('Saved copy · Today')).toBeVisible();

  await phone.button('Show on map').click();
  await expect(phone.page.getByRole('img', { name: /^North is up/ })).toBeVisible();
});

test('deleting a list removes what was saved for it', async ({ phone, server }) => {
  const id = await makeList(server.member('Ada'), [tower.id]);
  await phone.signIn('Ada');
  await phone.launch(`/list/${id}`);
  await save(phone);

  await phone.button('More').click();
  await phone.button('Delete list').click();
  await phone.button('Delete').click();
  await expect(phone.text('List deleted')).toBeVisible();

  await phone.launch('/offline');
  await expect(phone.text('Nothing saved yet')).toBeVisible();
});
