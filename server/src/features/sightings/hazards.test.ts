import { randomUUID } from 'node:crypto';

import { accountApi } from '@cengia/core/account';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { type Route, routeApi } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { inSteps } from '../../db/transaction';
import { routes } from '../../tables/routes';
import { reinstate, suspend } from '../account/suspension';
import { refreshAllHazards } from './hazards';

const CABLE = { hazard: 'damaged_cable', date: '2025-07-20' };
const report = aConditionReport({ date: CABLE.date, conditions: ['wet_rock', 'damaged_cable'] });

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  server.setTime('2025-07-31T12:00:00Z');
  ada = server.member('Ada');
  await ada.call(conditionApi.create, { body: report });
});

function record(): Promise<Route> {
  return server.guest(routeApi.get, { params: TRIDENTINA });
}

/** The route as a phone that was up to date gets it at its next sync. */
async function syncedAfter(change: () => Promise<unknown>): Promise<Route | undefined> {
  const { updatedAt: since } = await record();
  await change();
  const { items } = await server.guest(routeApi.changed, { query: { since } });

  expect(items.map(({ id }) => id)).toEqual([TRIDENTINA.id]);

  return items[0];
}

it('puts the last day of each hazard on the route, from reports and check-ins', async () => {
  const body = aCheckIn({ date: '2025-07-10', conditions: ['damaged_cable', 'rockfall'] });
  const route = await syncedAfter(() => ada.call(checkInApi.create, { body }));

  expect(route?.hazards).toEqual([CABLE, { hazard: 'rockfall', date: '2025-07-10' }]);
});

it.each<[string, () => Promise<unknown>]>([
  ['its author deletes it', () => ada.call(conditionApi.remove, { params: report })],
  ['its author is suspended', () => inSteps(server.ctx.db, suspend(server.ctx, ada.id))],
  ['its author deletes their account', () => ada.call(accountApi.remove, {})],
  [
    'a moderator hides it',
    () =>
      server
        .member('Mo', 'moderator')
        .call(conditionApi.hide, { body: { id: report.id, source: 'conditionReport' } }),
  ],
])('takes a hazard off the route when %s', async (_, withdraw) => {
  const before = await record();
  const after = await syncedAfter(withdraw);

  expect([before.hazards, after?.hazards]).toEqual([[CABLE], undefined]);
  expect(after?.editions?.conditions).not.toBe(before.editions?.conditions);
});

it('puts it back when its author is reinstated', async () => {
  await inSteps(server.ctx.db, suspend(server.ctx, ada.id));
  const route = await syncedAfter(() => inSteps(server.ctx.db, reinstate(server.ctx, ada.id)));

  expect(route?.hazards).toEqual([CABLE]);
});

it('finds the hazards that an earlier release stored, and drops them once they are old', async () => {
  const tidy = (): Promise<void> => inSteps(server.ctx.db, refreshAllHazards(server.ctx));
  server.ctx.db.update(routes).set({ hazards: [] }).run();

  expect((await syncedAfter(tidy))?.hazards).toEqual([CABLE]);

  server.setTime('2025-08-25T12:00:00Z');

  expect((await syncedAfter(tidy))?.hazards).toBeUndefined();
});

it('gives the tips a new edition at each change, and leaves that of the conditions', async () => {
  const tip = { id: randomUUID(), routeId: TRIDENTINA.id, text: 'Start early' };
  const seen = [
    await record(),
    await syncedAfter(() => ada.call(tipApi.create, { body: tip })),
    await syncedAfter(() => ada.call(tipApi.edit, { params: tip, body: { text: 'Start late' } })),
    await syncedAfter(() => ada.call(tipApi.remove, { params: tip })),
  ];

  expect(new Set(seen.map((route) => route?.editions?.tips)).size).toBe(4);
  expect(new Set(seen.map((route) => route?.editions?.conditions)).size).toBe(1);
});
