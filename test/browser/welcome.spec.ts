import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { groupApi } from '@cengia/core/groups';
import { meApi } from '@cengia/core/members';
import { createList } from '@cengia/server/features/lists/queries';
import { changeMember } from '@cengia/server/features/members/queries';
import { rankingEntries } from '@cengia/server/tables/scores';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const IMPORT_TITLE = 'Which have you climbed?';

async function tick(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('searchbox').fill(name);
  await phone.page.getByRole('checkbox', { name }).click();
}

test('a newcomer reads three cards, signs in, ticks routes and lands on the map', async ({
  phone,
}) => {
  await phone.launch();
  await expect(phone.text('Find your next via ferrata')).toBeInViewport();
  await phone.button('Next').click();
  await expect(phone.text('Log it with no signal')).toBeInViewport();
  await phone.button('Next').click();
  await expect(phone.text('Climb in good company')).toBeInViewport();
  await phone.button('Get started').click();

  await phone.chooseAccount('Nina');
  await tick(phone, TRIDENTINA.name);

  await expectAccessible(phone, 'import step');

  // The tick outlives a restart.
  await phone.launch();
  await expect(phone.button('Add 1 route')).toBeVisible();
  await tick(phone, BENINI.name);
  await phone.button('Add 2 routes').click();

  await phone.expectToast('2 routes are in your logbook');
  await expect(phone.page).toHaveURL(({ pathname }) => pathname === '/');

  await phone.tab('Profile').click();
  await expect(phone.figure('Routes')).toHaveText(/2$/);
});

test('a guest ticks only what is not logged at first sign-in, and then their action goes on', async ({
  phone,
  server,
}) => {
  const nina = server.member('Nina');
  await nina.call(checkInApi.create, { body: aCheckIn({ routeId: BENINI.id }) });
  changeMember(server.ctx, nina.id, { onboarded: false });

  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.button('Check in').click();
  await phone.chooseAccount('Nina');

  await expect(phone.text(IMPORT_TITLE)).toBeVisible();
  await phone.page.getByRole('searchbox').fill(BENINI.name);
  await expect(phone.text('Climbed')).toBeVisible();
  await expect(phone.page.getByRole('checkbox', { name: BENINI.name })).toBeHidden();

  await phone.page.getByRole('searchbox').fill(TRIDENTINA.name);
  await expect(phone.text('Your check-in follows next')).toBeVisible();
  await expect(phone.page.getByRole('checkbox', { name: TRIDENTINA.name })).toBeHidden();
  await phone.button('Skip this step').click();

  await expect(phone.button('Save check-in')).toBeVisible();
});

test('forty ticked routes make no spike in the chart, no flood in feeds and no points', async ({
  phone,
  server,
}) => {
  await phone.open('/profile');
  await phone.chooseAccount('Nina');
  await phone.page.setViewportSize({ width: 390, height: 4400 });

  const unticked = phone.page.getByRole('checkbox', { checked: false }).first();
  for (let ticks = 1; ticks <= 40; ticks += 1) {
    await unticked.dispatchEvent('click');
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(ticks);
  }
  await phone.button('Add 40 routes').click();
  await expect(phone.text(IMPORT_TITLE)).toBeHidden();

  const nina = server.member('Nina');
  await expect
    .poll(() => nina.call(meApi.get, {}))
    .toMatchObject({ reputation: 0, stats: { completedCount: 40 } });
  expect(server.ctx.db.select().from(rankingEntries).all()).toEqual([]);
  await expect(phone.page.getByLabel(/: 0 check-ins$/)).toHaveCount(12);

  const params = { id: randomUUID() };
  await nina.call(groupApi.create, { body: { ...params, name: 'Rope team' } });
  expect(await nina.call(groupApi.feed, { params, query: {} })).toMatchObject({ items: [] });
});

test('a new phone gets history and lists back, and is offered no second import', async ({
  phone,
  newPhone,
  server,
}) => {
  await phone.open('/profile');
  await phone.chooseAccount('Nina');
  await tick(phone, TRIDENTINA.name);
  const imported = phone.page.waitForResponse('**/checkins');
  await phone.button('Add 1 route').click();

  // Not through `server.member`, which would itself put her past the welcome.
  const { userId } = await (await imported).json();
  createList(server.ctx, userId, { id: randomUUID(), name: 'Brenta week', note: null });

  const second = await newPhone();
  await second.launch('/lists');
  await second.button('Skip').click();
  await second.chooseAccount('Nina');

  await expect(second.text('Brenta week')).toBeVisible();
  await second.tab('Profile').click();
  await expect(second.figure('Total gain')).toHaveText(`Total gain${TRIDENTINA_FACTS.gainM} m`);
});
