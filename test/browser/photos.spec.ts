import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { type GalleryPhoto, photoApi } from '@cengia/core/photos';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { aPicture, photosProcessed, sharePhoto } from '../support/photos';
import type { TestServer } from '../support/testServer';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { choosePhotos, photoTiles, pictures } from './support/photos';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}?tab=gallery`;
const TWO_DAYS_MS = 48 * 3_600_000;

async function gallery(server: TestServer): Promise<GalleryPhoto[]> {
  return (await server.guest(photoApi.gallery, { params: TRIDENTINA, query: {} })).items;
}

test('a lost reply and a photo that times out still make one check-in and three photos', async ({
  phone,
  server,
}) => {
  const sent = { checkIns: 0, photos: 0 };
  await phone.signIn('Ada', ROUTE_PAGE);

  await phone.page.route('**/checkins', async (route) => {
    if (++sent.checkIns > 1) return route.continue();

    await route.fetch();
    await route.abort();
  });
  await phone.page.route('**/media', (route) =>
    ++sent.photos === 2 ? route.abort('timedout') : route.continue(),
  );

  await phone.button('Check in').click();
  await choosePhotos(phone.button('Add photos'), await pictures(3));
  await expect(phone.text('Photos · 3 of 5')).toBeVisible();
  await phone.button('Save check-in').click();

  await expect
    .poll(() => server.member('Ada').call(meApi.get, {}), { timeout: 30_000 })
    .toMatchObject({ reputation: 19, stats: { totalGainM: TRIDENTINA_FACTS.gainM } });
  await expect.poll(() => gallery(server)).toHaveLength(3);
  expect(sent).toEqual({ checkIns: 2, photos: 4 });
});

test('five photos saved with no signal all arrive after a restart', async ({ phone, server }) => {
  const checkIn = await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
  await phone.signIn('Ada');
  await phone.tab('Logbook').click();
  await phone.button(/^Edit check-in/).click();
  await phone.setOffline(true);

  await choosePhotos(phone.button('Add photos'), await pictures(6));
  await phone.expectToast('There was room for only 5 photos');
  await expect(phone.text('Photos · 5 of 5')).toBeVisible();
  await phone.button('Save check-in').click();
  await expect(phone.button('Photo by Ada, Waiting')).toBeVisible();
  await expect(phone.text('+4')).toBeVisible();

  // Every address that the picker and the folder gave out dies with the page.
  await phone.page.goto('about:blank');
  await phone.setOffline(false);
  await phone.open(ROUTE_PAGE);

  await expect(phone.button('Photo by Ada')).toHaveCount(5);
  await expect.poll(() => gallery(server)).toMatchObject(Array(5).fill({ checkInId: checkIn.id }));
});

test('a turned photo is sent upright, and an unreadable one is named', async ({
  phone,
  server,
}) => {
  const turned = await aPicture(2400, 1800).withMetadata({ orientation: 6 }).toBuffer();
  await phone.signIn('Ada', ROUTE_PAGE);

  await choosePhotos(phone.button('Add a photo'), [Buffer.from('not a photo'), turned]);

  await phone.expectToast('One photo could not be read or saved on your phone');
  await expect(phone.button('Photo by Ada')).toBeVisible();
  await expect.poll(() => gallery(server)).toMatchObject([{ width: 1536, height: 2048 }]);
});

test("a member swaps one of a check-in's five photos for another", async ({ phone, server }) => {
  const ada = server.member('Ada');
  const { id: checkInId } = await ada.call(checkInApi.create, { body: aCheckIn() });
  const first = await sharePhoto(ada, { checkInId });
  for (let more = 0; more < 4; more += 1) await sharePhoto(ada, { checkInId });
  await photosProcessed(server);
  await phone.signIn('Ada');
  await phone.tab('Logbook').click();
  await phone.button(/^Edit check-in/).click();

  await phone.button('Remove photo 1').click();
  await phone.button('Delete').click();
  await choosePhotos(phone.button('Add photos'), [await aPicture(80, 80).toBuffer()]);
  await expect(phone.text('Photos · 5 of 5')).toBeVisible();
  await phone.button('Close').click();
  await phone.button('Keep editing').click();
  await phone.button('Save check-in').click();

  await expect
    .poll(() => gallery(server))
    .toMatchObject([{}, {}, {}, {}, { width: 80, checkInId }]);
  expect((await gallery(server)).map(({ id }) => id)).not.toContain(first.id);
});

test('photos over the daily limit stay on the phone, to be deleted or sent on another day', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  await phone.signIn('Ada', ROUTE_PAGE);

  // With the clock stopped, no midnight can renew the allowance.
  server.setTime(new Date().toISOString());
  for (let sent = 0; sent < 30; sent += 1) {
    await ada.call(photoApi.remove, { params: await sharePhoto(ada) });
  }

  const refused = phone.button('Photo by Ada, Not sent');
  await choosePhotos(phone.button('Add a photo'), await pictures(3));
  await expect(refused).toHaveCount(3);
  await expect(phone.text(/^They are safe on this phone.*by themselves/)).toBeVisible();

  await phone.open(ROUTE_PAGE);
  await refused.first().scrollIntoViewIfNeeded();
  await expect(refused.first().locator('img')).toHaveJSProperty('naturalWidth', 64);

  await refused.first().click();
  await expect(phone.page.getByRole('link', { name: /by itself the next day/ })).toBeVisible();
  await phone.button('Delete photo').click();
  const deletion = phone.page.waitForRequest((request) => request.method() === 'DELETE');
  await phone.button('Delete').click();
  await deletion;

  await phone.button('2 photos are over the daily limit').first().click();
  await phone.button('Retry all').waitFor();
  await expectAccessible(phone, 'failed changes');

  server.setTime(new Date(Date.now() + TWO_DAYS_MS).toISOString());
  await phone.button('Retry all').click();
  await expect(phone.text('Everything is sent')).toBeVisible();
  await expect.poll(() => gallery(server)).toHaveLength(2);
});

test('a guest turns to a photo, signs in to like it, and stays on it', async ({
  phone,
  server,
}) => {
  for (const author of ['Bea', 'Carlo']) await sharePhoto(server.member(author));
  await photosProcessed(server);
  server.member('Ada');
  await phone.open(ROUTE_PAGE);

  await phone.button('Photo by Bea').click();
  await phone.button('Next photo').click();
  await expect(phone.text('Carlo')).toBeVisible();
  await phone.page.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await phone.chooseAccount('Ada');

  await expect(phone.page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
  await expect.poll(() => gallery(server)).toMatchObject([{ likeCount: 1 }, { likeCount: 0 }]);
  await expect(phone.page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();

  await phone.button('Close').click();
  await expect(photoTiles(phone).first()).toHaveAccessibleName('Photo by Carlo, Featured, 1 like');
});
