import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { closeAllSessions } from '@cengia/server/features/auth/sessions';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { Site } from './support/site';

/** To a server on this day, whatever a phone logs lies in the future. */
const LONG_AGO = '2020-01-01T12:00:00Z';

test.beforeEach(async ({ phone, server }) => {
  const body = aCheckIn({ imported: true });
  await server.member('Ada').call(checkInApi.create, { body });

  await phone.signIn('Ada');
});

async function checkIn(phone: Phone, routeId: string, note: string): Promise<void> {
  await phone.follow(`/route/${routeId}/check-in`);
  await phone.button('Add a private note').click();
  await phone.page.getByLabel('Private note').fill(note);
  await phone.button('Save check-in').click();
  await expect(phone.button('Save check-in')).toBeHidden();
}

async function expectPoints(server: Site, reputation: number): Promise<void> {
  const ada = server.member('Ada');

  await expect.poll(() => ada.call(meApi.get, {})).toMatchObject({ reputation });
}

test('refused check-ins are told at once, keep their notes and can be retried', async ({
  phone,
  server,
}) => {
  server.setTime(LONG_AGO);
  await checkIn(phone, TRIDENTINA.id, 'Hail on the bridge');
  await checkIn(phone, BENINI.id, 'With Bea');

  await phone.button('2 changes were not sent').click();
  await expect(phone.text('Hail on the bridge')).toBeVisible();
  await expect(phone.text(BENINI.name)).toBeVisible();
  await expect(phone.text('The date cannot be in the future')).toHaveCount(2);

  server.setTime(new Date().toISOString());
  await phone.button('Retry all').click();

  await expect(phone.text('Everything is sent')).toBeVisible();
  await expectPoints(server, 20);
});

test('discarding a failed check-in says what goes with it', async ({ phone, server }) => {
  server.setTime(LONG_AGO);
  await checkIn(phone, BENINI.id, 'With Bea');
  await phone.tab('Profile').click();
  await phone.tab('Logbook').click();
  await expect(phone.text('Not sent')).toBeVisible();

  await phone.button(/^Edit check-in.*Benini/).click();
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.button('Save check-in').click();
  await phone.button('1 change was not sent').click();
  await expect(phone.text('Waits for a change that was not sent')).toBeVisible();

  await phone.button('Discard').click();
  await expect(phone.text(/1 × Change to a check-in/)).toBeVisible();
  await phone.button('Discard').last().click();
  await phone.button('Done').click();

  await expect(phone.text(/^1 climb ·/)).toHaveCount(1);
  await expect(phone.text(BENINI.name)).toBeHidden();
});

test('a member whose sign-in has expired signs in again, and the queue goes on', async ({
  phone,
  server,
}) => {
  closeAllSessions(server.ctx, server.member('Ada').id);
  await checkIn(phone, BENINI.id, 'With Bea');

  await phone.button('Your sign-in has expired').click();
  await phone.chooseAccount('Ada');

  await expectPoints(server, 10);
});

test('a send that is never answered times out, and resumes after the app is killed', async ({
  phone,
  server,
}) => {
  await phone.page.route('**/checkins', () => undefined);
  await checkIn(phone, BENINI.id, 'With Bea');
  await phone.tab('Profile').click();
  await phone.button('1 change is waiting').click();

  // This lasts as long as the app waits for an answer, which no clock of a test can shorten.
  await phone.text(/^Attempt \d of 6 did not get through$/).waitFor({ timeout: 0 });

  await phone.page.goto('about:blank');
  await phone.page.unrouteAll();
  await phone.open('/unsent');

  await expect(phone.text('Everything is sent')).toBeVisible();
  await expectPoints(server, 10);
});
