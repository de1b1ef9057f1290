import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { ownClimbApi, type OwnRoute, ownRouteApi, PROPOSALS_MAX } from '@cengia/core/ownRoutes';
import { beforeEach, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { byBackup, byCopyOfFolder } from '../../../../test/support/goingBack';
import { addOwnRoute, climbOwnRoute } from '../../../../test/support/ownRoutes';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';

let server: TestServer;
let ada: TestMember;
let mara: TestMember;
let route: OwnRoute;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  mara = server.member('Mara', 'moderator');
  route = await addOwnRoute(ada, { proposed: true, gainM: 300 });
});

function decide(routeId: string | null, params = route): Promise<unknown> {
  return mara.call(ownRouteApi.decide, { params, body: { routeId } });
}

async function waiting(): Promise<string[]> {
  return (await mara.call(ownRouteApi.proposals, { query: {} })).items.map(({ id }) => id);
}

it('shows moderators only what is proposed, until they decide', async () => {
  const unproposed = await addOwnRoute(ada);
  expect(await waiting()).toEqual([route.id]);
  await expect(decide(TRIDENTINA.id, unproposed)).rejects.toMatchObject({ status: 404 });

  await decide(null);
  expect(await waiting()).toEqual([]);
  await expect(decide(TRIDENTINA.id)).rejects.toMatchObject({ code: 'already_decided' });

  for (const proposed of [false, true]) {
    await ada.call(ownRouteApi.edit, { params: route, body: { proposed } });
  }
  expect(await waiting()).toEqual([route.id]);
});

it.each([TRIDENTINA.id, null])('tells the member once of the decision %s', async (routeId) => {
  await decide(routeId);
  await decide(routeId);

  expect((await recordsOf(ada, 'notice')).map(({ news }) => news)).toEqual([
    {
      kind: 'proposal_decided',
      ownRouteId: route.id,
      name: route.name,
      routeId: routeId ?? undefined,
    },
  ]);
});

it('limits the proposals that wait', async () => {
  for (let count = 1; count < PROPOSALS_MAX; count += 1) await addOwnRoute(ada, { proposed: true });

  await expect(addOwnRoute(ada, { proposed: true })).rejects.toMatchObject({
    code: 'too_many_proposals',
  });
});

it('counts a climb only once it has moved over, whole, private and with no points', async () => {
  const details = { note: 'Hot', partners: ['Luca'], datePrecision: 'month' as const };
  const { id } = await climbOwnRoute(ada, route, details);
  expect(await ada.call(meApi.get, {})).toMatchObject({ stats: { totalGainM: 0 }, badges: [] });

  await decide(TRIDENTINA.id);

  expect(await recordsOf(ada, 'ownClimb')).toEqual([]);
  expect(await recordsOf(ada, 'checkIn')).toMatchObject([
    { ...details, id, routeId: TRIDENTINA.id, date: '2024-07-01', keptPrivate: true },
  ]);
  expect(await ada.call(meApi.get, {})).toMatchObject({
    reputation: 0,
    stats: { completedCount: 1 },
  });
});

it('takes the writes that a phone queued before the move', async () => {
  const [edited, deleted] = [await climbOwnRoute(ada, route), await climbOwnRoute(ada, route)];
  await decide(TRIDENTINA.id);

  await ada.call(ownClimbApi.edit, { params: edited, body: { note: 'Edited' } });
  await ada.call(ownClimbApi.remove, { params: deleted });
  await climbOwnRoute(ada, route, { note: 'Late', imported: true });

  expect(await recordsOf(ada, 'checkIn')).toMatchObject([{ note: 'Edited' }, { note: 'Late' }]);
});

it.each([
  ['a restore makes its move again', byBackup, 'checkIn'],
  ['its move is lost with the data folder', byCopyOfFolder, 'ownClimb'],
] as const)('neither loses nor doubles a climb when %s', async (_name, way, type) => {
  const { id } = await climbOwnRoute(ada, route);
  const back = await way(server.ctx);
  await decide(TRIDENTINA.id);
  const [body] = await recordsOf(ada, 'checkIn');

  ada = (await back(server)).member('Ada');
  expect(await recordsOf(ada, type)).toMatchObject([{ id }]);

  await ada.call(checkInApi.create, { body });
  expect(await recordsOf(ada, 'ownClimb')).toEqual([]);
});
