import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

import { TRIDENTINA } from '../support/factories';
import { aGpxTrack, attachGpx, pointsAt } from '../support/gpx';
import { expect, test } from './support/fixtures';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;

const DAMAGED =
  'The download is not a valid GPX file. If this Wi-Fi has a login page, log in first.';

const WITH_HEIGHTS = aGpxTrack(`
  <trkpt lat="46.545" lon="11.825"><ele>1965</ele></trkpt>
  <trkpt lat="46.537" lon="11.825"><ele>2475</ele></trkpt>`);

test('with no signal, a guest reads the map and takes its points along', async ({ phone }) => {
  const { page } = phone;
  const pin = (name: string | RegExp): Locator => page.getByRole('img', { name, exact: true });

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 46.546, longitude: 11.824 });
  await phone.open(ROUTE_PAGE);
  await phone.setOffline(true);
  await expect(phone.button('Export GPX')).toBeHidden();

  const offering = page.waitForEvent('download');
  await phone.button('Send the points to my watch or app').click();
  const file = await offering;
  expect(readFileSync(await file.path(), 'utf8')).toContain('Car park: Parcheggio Pisciadù');

  await phone.button('Show the map full screen').click();
  await expect(pin('Your position')).toBeVisible();
  await expect(pin('Start')).toBeVisible();

  const scale = await pin(/^North is up/).innerText();
  await phone.button('Zoom out').click({ clickCount: 2 });
  await expect(pin(/^North is up/)).not.toHaveText(scale, { useInnerText: true });
});

test('a track with gaps and no heights says what it lacks', async ({ phone, server }) => {
  const pieces = aGpxTrack(pointsAt([46.545, 46.544]), pointsAt([46.54, 46.539]));
  await attachGpx(server.member('Mara', 'moderator'), TRIDENTINA.id, pieces);

  await phone.open(ROUTE_PAGE);

  await expect(phone.text(/^In 2 pieces/)).toBeVisible();
  await expect(phone.text('This track covers only part of the route')).toBeVisible();
  await expect(phone.text('Height profile')).toBeHidden();
});

test("a hut's Wi-Fi login page is never exported as a track", async ({ phone, server }) => {
  const offered: string[] = [];
  phone.page.on('download', (file) => offered.push(file.suggestedFilename()));

  await attachGpx(server.member('Mara', 'moderator'), TRIDENTINA.id, WITH_HEIGHTS);
  await phone.page.route('**/gpx', (route) => route.fulfill({ body: '<html>Welcome</html>' }));

  await phone.open(ROUTE_PAGE);
  await phone.button('Export GPX').click();
  // Once as the button's answer, and once in the track's card, where it stays.
  await phone.expectToast(DAMAGED);
  await expect(phone.text(DAMAGED)).toHaveCount(1);

  await phone.page.unroute('**/gpx');
  await phone.setOffline(true);
  await expect(phone.text(/not on your phone/)).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.page.getByRole('img', { name: 'between 1,965 m and 2,475 m' })).toBeVisible();
  await phone.button('Export GPX').click();
  await expect.poll(() => offered).toEqual(['ferrata-brigata-tridentina.gpx']);
});
