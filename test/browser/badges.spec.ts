import { checkInApi } from '@cengia/core/checkins';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';

test('a first climb with no signal is celebrated at once, and only once', async ({ phone }) => {
  await phone.signIn('Ada');
  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.setOffline(true);

  await phone.button('Check in').click();
  await phone.button('Save check-in').click();
  await phone.button(/^New badge First Via Ferrata/i).click();
  await expect(phone.text('New badge')).toBeHidden();

  await phone.setOffline(false);
  await phone.open('/profile');
  await phone.button('First Via Ferrata: earned').click();
  await expect(phone.text(/^Earned on /)).toBeVisible();
  expect(await phone.page.getByText('New badge').count()).toBe(0);
});

test('a new phone shows old badges and progress, and celebrates none', async ({
  phone,
  server,
}) => {
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
  await phone.signIn('Ada');

  await phone.button(`Heart of Steel: ${TRIDENTINA_FACTS.gainM} of 10,000`).click();

  await expect(phone.text(/^Climb 10,000\sm in all/)).toBeVisible();
  expect(await phone.page.getByText('New badge').count()).toBe(0);
});
