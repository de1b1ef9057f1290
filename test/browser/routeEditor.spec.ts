import { routeApi } from '@cengia/core/routes';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aNewRoute } from '../support/corrections';
import { TRIDENTINA } from '../support/factories';
import { aGpxTrack, pointsAt } from '../support/gpx';
import { expect, test } from './support/fixtures';
import { choose, field, fillIn } from './support/forms';
import type { Phone } from './support/phone';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;

test.beforeEach(({ server }) => void server.member('Mara', 'moderator'));

async function pickFile(phone: Phone, content: string): Promise<void> {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.button('Attach a GPX file').click();

  const file = {
    name: 'track.gpx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await choosing).setFiles(file);
}

test('a moderator edits figures as people write them, and sees them at once', async ({ phone }) => {
  await phone.signIn('Mara', ROUTE_PAGE);
  await phone.button('Edit route').click();
  await phone.button(/^Figures and grade/).click();

  await fillIn(phone, { 'Time on route': '2', 'Highest point (m)': '28000' });
  await phone.button('Save').click();
  await expect(phone.text('Write it like 2h 15 or 45 min')).toBeVisible();
  await expect(phone.text('The most is 4,810')).toBeVisible();

  await fillIn(phone, { 'Time on route': '2:15', 'Highest point (m)': '1 800 m' });
  await phone.button('Save').click();
  await expect(phone.text('The lowest point would be above the highest')).toBeVisible();

  await phone.setOffline(true);
  await fillIn(phone, { 'Highest point (m)': '2.600' });
  await expect(phone.text('Read as 2,600 m')).toBeVisible();
  await expect(phone.text('The lowest point would be above the highest')).toBeHidden();
  await expect(phone.text('This needs a connection')).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();

  await phone.setOffline(false);
  await phone.button('Save').click();
  await expect(phone.figure('On route')).toHaveText('On route2h 15');
  await expect(phone.figure('Altitude')).toContainText(
    `${TRIDENTINA_FACTS.altMinM.toLocaleString('en')}–2,600`,
  );
  await expect(phone.text(/Updated by moderators: Time on route, Highest point\./)).toBeVisible();
});

test('a moderator gives a bare route its day, its way down and an exit on the map', async ({
  phone,
  server,
}) => {
  const body = aNewRoute();
  await server.member('Max', 'moderator').call(routeApi.create, { body });

  await phone.signIn('Mara', `/route/${body.id}`);
  await phone.button('Whole day: not recorded. Add it').click();
  await fillIn(phone, {
    Approach: '1h',
    'Time on route': '2h',
    'Way back': '1h',
    'Whole day': '3h',
  });
  await phone.button(/^Start and exit/).click();
  await phone.button('On the map').last().click();
  await phone.figure('Map of the route').click({ position: { x: 180, y: 200 } });
  await phone.button('Use this position').click();
  await expect(field(phone, 'Position of the exit')).toHaveValue(/^46\.5\d+, 11\.[78]\d+$/);
  await phone.button(/^Way down/).click();
  await phone.page.getByRole('checkbox', { name: 'by abseil' }).click();
  await expect(phone.button(/\. Changed$/)).toHaveCount(4);

  await phone.button('Save').click();
  await expect(phone.text(/must add up to the whole day$/)).toBeVisible();
  await fillIn(phone, { 'Whole day': '4h' });
  await phone.button('Save').click();

  await expect(phone.text('Down by abseil.')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Exit' })).toBeVisible();
  await phone.button(/^Whole day: 4h/).click();
  await expect(phone.text('Set by a moderator')).toBeVisible();
});

test('a moderator closes a route for every winter, and lifts the closure', async ({
  phone,
  server,
}) => {
  const closure = phone.text('Closed every year from 1 November to 15 May');

  await phone.signIn('Mara', ROUTE_PAGE);
  await phone.button('Edit route').click();
  await phone.button(/^Closure/).click();
  await choose(phone, 'Every year');
  await fillIn(phone, {
    'First closed day': '1.11.',
    'Last closed day': '15 May',
    Reason: 'Test winter',
  });
  await phone.button('Save').click();
  await expect(closure).toBeVisible();

  await phone.button('Update the closure').click();
  await choose(phone, 'Lifted');
  await phone.button('Save').click();

  await expect(phone.button('Report a closure')).toBeVisible();
  await expect(closure).toBeHidden();
  expect((await server.guest(routeApi.get, { params: TRIDENTINA })).closure).toBeNull();
});

test('a moderator is shown a conflict and a doubtful figure, saves, and reverts', async ({
  phone,
  server,
}) => {
  const closure = { reason: 'Test rockfall', checkedOn: '2025-07-01' };
  const dialog = phone.page.getByRole('alertdialog');

  await phone.signIn('Mara', ROUTE_PAGE);
  await phone.button('Edit route').click();
  await phone.button(/^Figures and grade/).click();
  await fillIn(phone, { 'Gain (m)': '2900' });
  await phone.button(/^Closure/).click();
  await choose(phone, 'Every year');
  await fillIn(phone, {
    'First closed day': '1 November',
    'Last closed day': '15 May',
    Reason: 'Test winter',
  });
  await server
    .member('Max', 'moderator')
    .call(routeApi.edit, { params: TRIDENTINA, body: { closure } });

  await phone.button('Save').click();
  await expect(dialog).toContainText(/Now: Closed\s+Test rockfall/);
  await expect(dialog).toContainText(/Gain: 2,900\sm is far from/);
  await phone.button('Go back').click();
  await phone.button('Save').click();
  await phone.button('Save anyway').click();

  await phone.button('Edit route').click();
  await phone.button('Edit history').click();
  await phone.button('Revert').first().click();
  await dialog.getByRole('button', { name: 'Revert' }).click();
  await expect(phone.text(/^Reverted an edit/)).toBeVisible();
  expect(await server.guest(routeApi.get, { params: TRIDENTINA })).toMatchObject({
    gainM: TRIDENTINA_FACTS.gainM,
    closure,
  });
});

test("a moderator merges a duplicate, whose link then opens the other's page", async ({
  phone,
  server,
}) => {
  const { lat, lng } = TRIDENTINA_FACTS;
  const body = { ...aNewRoute(), lat, lng };
  await server.member('Max', 'moderator').call(routeApi.create, { body });
  const heading = phone.page.getByRole('heading', { name: TRIDENTINA.name });

  await phone.signIn('Mara', `/route/${body.id}/edit`);
  await phone.button('Merge into another route').click();
  await phone.button(new RegExp(TRIDENTINA.name)).click();
  await phone.button('Merge').click();
  await expect(heading).toBeVisible();

  await phone.launch(`/route/${body.id}`);
  await expect(heading).toBeVisible();
});

test('a moderator adds a route, retires it and brings it back', async ({ phone }) => {
  await phone.signIn('Mara', '/moderation');
  await phone.tab('Routes').click();
  await phone.button('Add a route').click();
  await fillIn(phone, { Name: 'Made-up ferrata', Position: '46,5 11,8', Region: 'vene' });
  await phone.button('Veneto').click();
  await expect(field(phone, 'Country')).toHaveValue('IT');

  await phone.button('Save').click();
  await expect(phone.text('Choose a grade')).toBeVisible();
  await choose(phone, 'K3');
  await phone.button('Save').click();
  await expect(phone.text('Added by Cengia’s moderators.')).toBeVisible();

  await phone.button('Back').click();
  await phone.page.getByRole('searchbox').fill('Made-up');
  await phone.button(/Made-up ferrata/).click();
  await phone.button('Retire this route').click();
  await phone.button('Retire').click();
  await expect(phone.button('Bring this route back')).toBeVisible();
  await phone.button('Close').click();
  await expect(phone.page.getByRole('searchbox')).toHaveValue('Made-up');
  await expect(phone.button(/Made-up ferrata/)).toBeHidden();

  await choose(phone, 'Retired');
  await phone.button(/Made-up ferrata/).click();
  await phone.button('Bring this route back').click();
  await phone.button('Bring back').click();
  await expect(phone.button('Retire this route')).toBeVisible();
});

test('a moderator is told why a file is refused, then attaches and removes a track', async ({
  phone,
}) => {
  await phone.signIn('Mara', ROUTE_PAGE);
  await phone.button('Edit route').click();

  await pickFile(phone, '');
  await expect(phone.text('The file is empty')).toBeVisible();

  await pickFile(phone, aGpxTrack(pointsAt([47, 47.01])));
  await expect(phone.text(/^The track lies 51\skm from this route/)).toBeVisible();

  await pickFile(phone, aGpxTrack(pointsAt([46.545, 46.54])));
  await expect(phone.button('Replace the track')).toBeVisible();
  await phone.button('Close').click();
  await expect(phone.button('Export GPX')).toBeVisible();

  await phone.button('Edit route').click();
  await phone.button('Remove the track').click();
  await phone.button('Remove').click();
  await expect(phone.button('Attach a GPX file')).toBeVisible();
});
