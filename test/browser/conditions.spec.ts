import { blockApi } from '@cengia/core/blocks';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import type { Locator } from '@playwright/test';

import { aConditionReport } from '../support/conditions';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { Site } from './support/site';

const NOW = '2025-07-31T12:00:00Z';
const ROUTE_PATH = `/route/${TRIDENTINA.id}`;

function reports(phone: Phone): Locator {
  return phone.page.getByRole('list', { name: 'Reported conditions' }).getByRole('listitem');
}

async function openInLateJuly(server: Site, phone: Phone): Promise<void> {
  server.setTime(NOW);
  await phone.page.clock.setSystemTime(NOW);
  await phone.open(ROUTE_PATH);
}

test('a guest sees a month of conditions, with a hazard above the fair days', async ({
  server,
  phone,
}) => {
  server.setTime(NOW);
  const [ada, ben] = [server.member('Ada'), server.member('Ben')];

  for (const date of ['2025-07-30', '2025-07-28', '2025-07-25']) {
    await ada.call(checkInApi.create, { body: aCheckIn({ date, conditions: ['dry'] }) });
  }
  for (const body of [
    aConditionReport({ date: '2025-07-01', conditions: ['damaged_cable'] }),
    aConditionReport({ date: '2025-06-30', conditions: ['rockfall'] }),
  ]) {
    await ben.call(conditionApi.create, { body });
  }

  await openInLateJuly(server, phone);
  await expect(reports(phone)).toHaveText([/Yesterday.*Dry/, /3 days ago/, /6 days ago/]);
  await expect(phone.text('Damaged cable')).toBeInViewport();
  await expect(phone.text('Latest report: 30 days ago')).toBeVisible();

  await phone.button('Show earlier reports').click();
  await expect(reports(phone)).toHaveCount(4);
  await expect(phone.text('Rockfall')).toBeHidden();
});

test('a member who turned back posts with no signal, and later deletes it', async ({
  server,
  phone,
}) => {
  const published = async (): Promise<unknown[]> =>
    (await server.guest(conditionApi.ofRoute, { params: TRIDENTINA, query: {} })).items;

  await phone.signIn('Ada');
  await openInLateJuly(server, phone);
  await expect(phone.text(/does not mean that the route is open or safe/)).toBeVisible();
  await phone.setOffline(true);

  await phone.button('Report conditions').click();
  await phone.button('Post conditions').click();
  await expect(phone.text('Choose at least one condition')).toBeVisible();
  await phone.page.getByRole('checkbox', { name: 'Snow or ice' }).click();
  await phone.button('Post conditions').click();
  await expect(reports(phone)).toHaveText([/Ada.*Today · no check-in.*Snow or ice.+/]);

  await phone.setOffline(false);
  await expect(reports(phone)).toHaveText([/Snow or ice$/]);
  expect(await published()).toMatchObject([{ date: '2025-07-31', conditions: ['snow_or_ice'] }]);

  await phone.button('Delete your report').click();
  await phone.button('Delete').click();
  await expect(phone.text('No recent reports')).toBeVisible();
  await expect.poll(published).toEqual([]);
});

test('a block hides the reporter, and not their hazard', async ({ server, phone }) => {
  const ben = server.member('Ben');
  const body = aConditionReport({ date: '2025-07-30', conditions: ['rockfall'] });
  await server.member('Ada').call(blockApi.create, { body: { blockedId: ben.id } });
  await phone.signIn('Ada');

  server.setTime(NOW);
  await ben.call(conditionApi.create, { body });
  await openInLateJuly(server, phone);

  await expect(phone.text('Rockfall')).toBeVisible();
  await expect(phone.button('Report conditions')).toBeVisible();
  await expect(phone.text(/^(Ben|No recent reports)$/)).toBeHidden();
});

test('a moderator hides a false report, and its warning goes too', async ({ server, phone }) => {
  const body = aConditionReport({ date: '2025-07-30', conditions: ['rockfall'] });
  await server.member('Ben').call(conditionApi.create, { body });
  server.member('Marta', 'moderator');

  await phone.signIn('Marta');
  await openInLateJuly(server, phone);
  await phone.button('Hide as false').click();
  await expect(phone.text('Hide this report?')).toBeVisible();
  await phone.button('Hide as false').last().click();

  await expect(phone.text('No recent reports')).toBeVisible();
  await expect(phone.text('Rockfall')).toBeHidden();
});
