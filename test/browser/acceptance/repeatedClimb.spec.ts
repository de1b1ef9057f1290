import { meApi } from '@cengia/core/members';

import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { checkInAt } from '../support/climbs';
import { NOON } from '../support/clock';
import { expect, test } from '../support/fixtures';

test.use({ demoData: true });

test('climbing a route twice counts one route and double the gain', async ({ phone, server }) => {
  const nora = server.member('Nora');
  await phone.page.clock.setSystemTime(NOON);
  await phone.signIn('Nora');

  await checkInAt(phone, DEMO_ROUTES.tower.id);
  await checkInAt(phone, DEMO_ROUTES.tower.id, { again: true });
  await phone.follow('/profile');

  await expect(phone.figure('Routes')).toHaveText('Routes1');
  await expect(phone.figure('Total gain')).toHaveText('Total gain1,200 m');
  await expect
    .poll(() => nora.call(meApi.get, {}))
    .toMatchObject({ stats: { completedCount: 1, totalGainM: 1200 } });
});
