import { checkInApi } from '@cengia/core/checkins';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import type { Site } from './support/site';

const SUNDAY = '2026-07-12';

/** Each climb reaches the server a minute after the one before. */
async function climb(server: Site, name: string, routeId = TRIDENTINA.id): Promise<void> {
  server.setTime(new Date(server.ctx.now().getTime() + 60_000).toISOString());

  const body = aCheckIn({ routeId, date: SUNDAY, note: 'For my eyes only' });
  await server.member(name).call(checkInApi.create, { body });
}

test("on Monday a guest looks at last week's rankings, and at its leader", async ({
  phone,
  server,
}) => {
  server.setTime(`${SUNDAY}T10:00:00Z`);
  await climb(server, 'Bea', BENINI.id);
  await climb(server, 'Ada');
  await climb(server, 'Ada');
  server.setTime('2026-07-13T06:00:00Z');

  await phone.open('/rankings');
  await expect(phone.text('Nothing yet this week')).toBeVisible();

  await phone.button('See last week').click();
  await expect(phone.text('6 July – 12 July')).toBeVisible();
  await expect(phone.button(/^Most climbed Ferrata Brigata Tridentina .* 2$/i)).toBeVisible();
  await expect(phone.button(/^2 .*Benini.* 1$/)).toBeVisible();

  await phone.tab('Users').click();
  await phone.button(/^Most active Ada 20$/i).click();
  await expect(phone.text('20 reputation')).toBeVisible();
  await expect(phone.page.getByLabel('July 2026: 2 check-ins')).toBeVisible();
  await expect(phone.button('First Via Ferrata: earned')).toBeVisible();

  await phone.tab('Activity').click();
  await expect(phone.text(TRIDENTINA.name)).toHaveCount(2);
  await expect(phone.text('For my eyes only')).toBeHidden();

  await phone.setOffline(true);
  await expect(phone.text('You are offline')).toBeVisible();
});

test('a member far down sees their own place, and keeps it with no signal', async ({
  phone,
  server,
}) => {
  await phone.signIn('Ada');
  server.setTime(`${SUNDAY}T10:00:00Z`);
  for (let count = 1; count <= 54; count += 1) await climb(server, `Climber ${count}`);
  await climb(server, 'Ada');

  await phone.tab('Rankings').click();
  await phone.tab('Users').click();
  await expect(phone.button('55 Ada Your place 10')).toBeInViewport();

  await phone.setOffline(true);
  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.button('55 Ada Your place 10')).toBeVisible();
});
