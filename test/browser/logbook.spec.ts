import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { recordsOf } from '../support/records';
import { expect, test } from './support/fixtures';

test('a half-remembered climb of an own route moves over when a moderator names it', async ({
  phone,
  newPhone,
  server,
}) => {
  const ada = server.member('Ada');
  const { page } = phone;
  await ada.call(checkInApi.create, { body: aCheckIn({ routeId: BENINI.id, imported: true }) });
  await phone.signIn('Ada');
  await phone.setOffline(true);

  await phone.tab('Logbook').click();
  await expect(phone.text('Date not recorded')).toBeVisible();
  await phone.button('Add a climb').click();
  await page.getByRole('searchbox').fill('Tridentina');
  await phone.button(/^Add your own route/).click();
  await page.getByRole('switch', { name: 'Propose it for the catalogue' }).click();
  await phone.button('Save and log a climb').click();

  await page.getByRole('radio', { name: 'Not sure' }).click();
  await phone.button('Year').click();
  await page.getByRole('radio', { name: '2016' }).click();
  await phone.button('Month').click();
  await page.getByRole('radio', { name: 'August' }).click();
  await phone.button('Add partners').click();
  await page.getByLabel('Partners’ names').fill('Bea, Jürgen');
  await phone.button('Add times').click();
  await page.getByLabel('Set off').fill('7');
  await page.getByLabel('At the cable').fill('6.30');
  await page.getByRole('textbox', { name: 'Back' }).fill('1240');
  await phone.button('Save check-in').click();
  await expect(phone.text('These times are out of order')).toBeVisible();
  await page.getByLabel('At the cable').fill('7.30');
  await expect(phone.text('These times are out of order')).toBeHidden();
  await phone.button('Save check-in').click();
  await expect(phone.text('5h 40 · with Bea, Jürgen · your own route')).toBeVisible();

  await phone.setOffline(false);
  await expect.poll(() => recordsOf(ada, 'ownClimb')).toHaveLength(1);

  server.member('Greta', 'moderator');
  const moderator = await newPhone();
  await moderator.signIn('Greta', '/moderation');
  await moderator.tab('Corrections').click();
  await moderator.page.getByRole('radio', { name: 'New routes' }).click();
  await moderator.button('Accept').click();
  await moderator.button(new RegExp(TRIDENTINA.name)).click();
  await moderator.button('It is the same').click();
  await expect(moderator.text('No routes proposed')).toBeVisible();

  await phone.open('/logbook/search');
  await page.getByRole('searchbox').fill('juergen sella');
  await expect(phone.text(BENINI.name)).toBeHidden();
  await expect(phone.button(/August 2016.*Only you/)).toBeVisible();
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });
});
