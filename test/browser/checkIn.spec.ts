import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import type { Route } from '@playwright/test';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;

test('a guest who checks in is asked to sign in, and then goes on', async ({ phone, server }) => {
  const ada = server.member('Ada');

  await phone.open(ROUTE_PAGE);
  await phone.button('Check in').click();
  await expect(phone.text('Sign in to log this climb')).toBeVisible();

  await phone.chooseAccount('Ada');
  await phone.button('Save check-in').click();

  await expect(phone.text('Climbed')).toBeVisible();
  await expect.poll(() => ada.call(meApi.get, {})).toMatchObject({ reputation: 10 });
});

test('tapping Save three times on a slow link makes one check-in', async ({ phone, server }) => {
  const ada = server.member('Ada');
  await phone.signIn('Ada', `${ROUTE_PAGE}/check-in`);
  const held: Route[] = [];
  await phone.page.route('**/checkins', (route) => void held.push(route), { times: 1 });

  await phone.button('Save check-in').evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 3; tap += 1) button.click();
  });
  await expect(phone.button('Save check-in')).toBeHidden();
  await expect.poll(() => held).toHaveLength(1);
  await held[0]?.continue();

  await expect.poll(() => ada.call(meApi.get, {})).toMatchObject({ reputation: 10 });
  await phone.follow('/profile');
  await expect(phone.text('10 reputation')).toBeVisible();
  await expect(phone.figure('Total gain')).toHaveText(`Total gain${TRIDENTINA_FACTS.gainM} m`);
});

test('a climb of 1 August is still in August in Los Angeles', async ({ newPhone, server }) => {
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn({ date: '2025-08-01' }) });
  const phone = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await phone.page.clock.setSystemTime('2025-09-10T12:00:00Z');

  await phone.signIn('Ada');
  await expect(phone.page.getByLabel('August 2025: 1 check-in')).toBeVisible();

  await phone.tab('Logbook').click();
  await expect(phone.button(/, 1 Aug 2025,/)).toBeVisible();
});

test('at 00:30 in Rome today is accepted, and next week is not', async ({ phone, server }) => {
  const halfPastMidnight = '2025-07-14T22:30:00Z';
  await phone.signIn('Ada');
  server.setTime(halfPastMidnight);
  await phone.page.clock.setSystemTime(halfPastMidnight);
  await phone.open(`${ROUTE_PAGE}/check-in`);

  const today = phone.page.getByRole('radio', { name: 'Today' });
  await expect(today).toBeChecked();

  await phone.page.getByRole('radio', { name: 'Other day' }).click();
  await expect(phone.page.getByLabel('Date')).toHaveValue('2025-07-15');
  await phone.page.getByLabel('Date').fill('2025-07-22');
  await phone.button('Save check-in').click();
  await expect(phone.text('The date cannot be in the future')).toBeVisible();
  await phone.page.getByLabel('Date').fill('1899-12-31');
  await expect(phone.text('Choose a date in 1900 or later')).toBeVisible();

  await today.click();
  const reply = phone.page.waitForResponse('**/checkins');
  await phone.button('Save check-in').click();
  expect(await (await reply).json()).toMatchObject({ date: '2025-07-15' });
});

test('a new phone shows old badges quietly, and a check-in is edited and deleted', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  await ada.call(checkInApi.create, { body: aCheckIn() });
  await phone.signIn('Ada');

  await phone.button(`Heart of Steel: ${TRIDENTINA_FACTS.gainM} of 10,000`).click();
  await expect(phone.text(/^Climb 10,000\sm in all/)).toBeVisible();
  expect(await phone.page.getByText('New badge').count()).toBe(0);
  await phone.button('Close').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await phone.tab('Logbook').click();

  await phone.button(/^Edit check-in/).click();
  await phone.button('Add a private note').click();
  await phone.page.getByLabel('Private note').fill('With <b>Bea</b>');
  await phone.button('Close').click();
  await phone.button('Keep editing').click();
  await phone.button('Save check-in').click();
  await expect(phone.button('Save check-in')).toBeHidden();
  await expect(phone.text('With <b>Bea</b>')).toBeVisible();

  await phone.button(/^Edit check-in/).click();
  await phone.button('Delete check-in').click();
  await phone.button('Delete').click();

  await expect(phone.text('Your logbook is empty')).toBeVisible();
  await expect.poll(() => ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });
});
