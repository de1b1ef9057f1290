import { correctionApi } from '@cengia/core/corrections';
import { routeApi } from '@cengia/core/routes';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { closeEveryWinter, suggest } from '../support/corrections';
import { TRIDENTINA } from '../support/factories';
import { letTimePass } from './support/clock';
import { expect, test } from './support/fixtures';
import { choose, field, fillIn } from './support/forms';

/** It has no gain and no parking. */
const SPARSE_ROUTE = '/route/it-alpini-all-oronaye';
const WAITING = 'Your suggestion is waiting for a moderator';

test('a correction made with no signal is accepted, and comes back with the route', async ({
  newPhone,
  server,
}) => {
  test.slow();
  const geolocation = { latitude: 44.45, longitude: 6.95, accuracy: 8 };
  const ada = await newPhone({ geolocation, permissions: ['geolocation'] });
  await ada.signIn('Ada', SPARSE_ROUTE);
  await ada.setOffline(true);

  await ada.button('Parking: not recorded. Add it').click();
  await ada.button('Where I am now').click();
  await expect(field(ada, 'Parking')).toHaveValue('44.45000, 6.95000');
  await ada.button(/^Figures and grade/).click();
  await fillIn(ada, { 'Gain (m)': '180 m', 'How do you know? (optional)': 'From my watch' });
  await ada.button('Send suggestion').click();
  await expect(ada.text(WAITING)).toBeVisible();
  await expect(ada.button('Gain: not recorded. Add it')).toBeVisible();

  await ada.setOffline(false);
  const { call } = server.member('Mara', 'moderator');
  await expect
    .poll(() => call(correctionApi.waiting, { query: {} }))
    .toHaveProperty('items.length', 1);

  const mara = await newPhone();
  await mara.signIn('Mara', '/moderation');
  await mara.tab('Corrections').click();
  await expect(mara.figure('Gain. Now: Not recorded. Suggested: 180 m')).toBeVisible();
  await expect(mara.text('From my watch')).toBeVisible();
  await mara.button('Accept').click();
  await expect(mara.text('No corrections waiting')).toBeVisible();

  await ada.open('/inbox');
  await ada.text(/^Your correction to .* was accepted/).click();
  await expect(ada.figure('Gain')).toContainText('180');
  await expect(ada.text('44.45000, 6.95000')).toBeVisible();
  await expect(ada.text(WAITING)).toBeHidden();
});

test('a double tap on Accept does not accept the next correction too', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  await suggest(ada, { durationMin: 135 });
  await suggest(ada, { gainM: TRIDENTINA_FACTS.gainM + 10 });
  server.member('Mara', 'moderator');

  await phone.page.clock.install();
  await phone.signIn('Mara', '/moderation');
  await phone.tab('Corrections').click();
  await phone.button('Accept').first().hover();

  // The second tap comes after the reply, and 120 ms after the first on the app's own clock.
  const { clock, mouse } = phone.page;
  const reply = phone.page.waitForResponse((response) => response.request().method() !== 'GET');
  await clock.pauseAt(Date.now() + 3_600_000);
  await mouse.down();
  await mouse.up();
  await letTimePass(phone.page, 60);
  await (await reply).finished();
  await letTimePass(phone.page, 60);
  await mouse.down();
  await mouse.up();
  await clock.resume();

  await expect(phone.button('Accept')).toHaveCount(1);
  expect(await server.guest(routeApi.get, { params: TRIDENTINA })).toMatchObject({
    durationMin: 135,
    gainM: TRIDENTINA_FACTS.gainM,
  });
});

test('a guest signs in to report a closure, and withdraws the report', async ({
  phone,
  server,
}) => {
  const { call } = server.member('Mara', 'moderator');
  const waiting = async (): Promise<unknown[]> =>
    (await call(correctionApi.waiting, { query: {} })).items;

  server.member('Ada');
  await phone.open(SPARSE_ROUTE);
  await phone.button('Report a closure').click();
  await phone.chooseAccount('Ada');

  await phone.button('Send suggestion').click();
  await expect(phone.text('Change at least one fact first')).toBeVisible();

  await choose(phone, 'Until further notice');
  await fillIn(phone, { Reason: 'Test works' });
  await phone.button('Send suggestion').click();
  await expect.poll(waiting).toMatchObject([{ changes: { closure: { reason: 'Test works' } } }]);

  await phone.button('Withdraw').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(phone.text(WAITING)).toBeHidden();
  await expect.poll(waiting).toEqual([]);
});

test('a member with twenty suggestions waiting is told before typing another', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  await Promise.all(Array.from({ length: 20 }, () => suggest(ada)));

  await phone.signIn('Ada', SPARSE_ROUTE);
  await phone.button('Suggest a correction').click();

  await expect(phone.text('20 suggestions are waiting')).toBeVisible();
});

test('with no signal, a winter closure is flagged until 15 May, and a climb can be logged', async ({
  phone,
  server,
}) => {
  const flag = phone.text('Closed · checked 1 Oct 2025');

  async function pickUpOn(day: string): Promise<void> {
    await phone.page.clock.setSystemTime(`${day}T10:00:00Z`);
    await phone.page.locator('html').dispatchEvent('visibilitychange');
  }

  await closeEveryWinter(server.member('Mara', 'moderator'));
  await phone.page.clock.setSystemTime('2026-01-15T10:00:00Z');
  await phone.signIn('Ada', `/route/${TRIDENTINA.id}`);
  await expect(phone.text('Closed every year from 1 November to 15 May')).toBeVisible();
  await phone.setOffline(true);

  await phone.button('Check in').click();
  await expect(flag).toBeVisible();
  await phone.button('Save check-in').click();
  await expect(phone.text('Climbed')).toBeVisible();

  await pickUpOn('2026-05-15');
  await phone.button('Check in').click();
  await expect(flag).toBeVisible();

  await pickUpOn('2026-05-16');
  await expect(flag).toBeHidden();
});
