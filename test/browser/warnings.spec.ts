import { randomUUID } from 'node:crypto';

import { conditionApi } from '@cengia/core/conditions';
import { localDay } from '@cengia/core/days';
import { reviewApi } from '@cengia/core/reviews';
import { routeApi } from '@cengia/core/routes';

import { aConditionReport } from '../support/conditions';
import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { discs, searchFor, switchToMap, tapDisc } from './support/map';

const CABLE = /^Damaged cable · /;

test('an open route follows its reviews and its closure', async ({ phone, server }) => {
  await phone.page.clock.install();
  await phone.open(`/route/${TRIDENTINA.id}`);
  await expect(phone.text('No recent reports')).toBeVisible();

  const review = { id: randomUUID(), routeId: TRIDENTINA.id, rating: 4, text: 'Airy and long' };
  await server.member('Bruno').call(reviewApi.create, { body: review });
  await phone.tab('Reviews').click();

  // In the header and above the reviews.
  await expect(phone.text(/^4\.0/)).toHaveCount(2);

  const closure = { reason: 'The bridge is down', checkedOn: '2025-07-01' };
  await server
    .member('Mo', 'moderator')
    .call(routeApi.edit, { params: TRIDENTINA, body: { closure } });
  await phone.page.clock.fastForward('01:00');

  await expect(phone.text(/The bridge is down/)).toBeVisible();
});

test('a hazard shows on the row, on a shared spot and in the planner', async ({
  phone,
  server,
}) => {
  const mo = server.member('Mo', 'moderator');
  const spot = { country: 'IT', region: 'Veneto', lat: 46.5, lng: 12.1, difficulty: 3 } as const;
  const found = { routeId: randomUUID(), date: localDay(new Date()) };

  await mo.call(routeApi.create, { body: { ...spot, id: found.routeId, name: 'Zwilling East' } });
  await mo.call(routeApi.create, { body: { ...spot, id: randomUUID(), name: 'Zwilling West' } });
  await mo.call(conditionApi.create, {
    body: aConditionReport({ ...found, conditions: ['damaged_cable'] }),
  });

  await phone.open('/');
  await searchFor(phone, 'Zwilling Veneto');
  await expect(phone.text(CABLE)).toBeVisible();

  await switchToMap(phone);
  await expect(discs(phone, '2 routes')).toHaveAccessibleDescription('Warning');
  await tapDisc(phone, '2 routes');
  await expect(phone.text(CABLE)).toBeVisible();

  await phone.follow(`/route/${found.routeId}/daylight`);
  await expect(phone.text(CABLE)).toBeVisible();
});
