import { checkInApi } from '@cengia/core/checkins';

import { aCheckIn, BENINI } from '../support/factories';
import { expect, test } from './support/fixtures';

test('with no signal, the profile suggests what to climb near the latest climb', async ({
  phone,
}) => {
  await phone.signIn('Ada', `/route/${BENINI.id}`);
  await phone.setOffline(true);
  await phone.button('Check in').click();
  await phone.button('Save check-in').click();
  await phone.button('Back').click();
  await phone.tab('Profile').click();

  await expect(phone.text(/up to K3, near your latest climb: .*Benini/)).toBeVisible();
  const nearest = phone.button(/^Nearest /i);
  await expect(nearest).toContainText(/K[1-3]/);
  await expect(nearest).not.toContainText(BENINI.name);

  await nearest.click();
  await expect(phone.text(/Dolomiti di Brenta/).first()).toBeVisible();
});

test('suggestions count from the phone where its position is known', async ({
  newPhone,
  server,
}) => {
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
  const geolocation = { latitude: 45.92, longitude: 10.88 };
  const phone = await newPhone({ geolocation, permissions: ['geolocation'] });

  await phone.signIn('Ada');
  await phone.tab('Map').click();
  await phone.button('Locate me').click();
  await phone.tab('Profile').click();

  await expect(phone.text('New to you, up to K4, near where you are.')).toBeVisible();
  await expect(phone.button(/^Nearest /i)).toContainText('Colodri');
});
