import { blockApi } from '@cengia/core/blocks';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { describe, expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { reputationOf } from '../../../../test/support/posts';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { changeMember } from '../members/queries';

const FIRST_PAGE = { params: TRIDENTINA, query: {} };

async function inLateJuly(): Promise<{ server: TestServer; ada: TestMember }> {
  const server = await serverForTest();
  server.setTime('2025-07-31T12:00:00Z');

  return { server, ada: server.member('Ada') };
}

function report(
  member: TestMember,
  ...changes: Parameters<typeof aConditionReport>
): Promise<object> {
  return member.call(conditionApi.create, { body: aConditionReport(...changes) });
}

function checkIn(member: TestMember, ...changes: Parameters<typeof aCheckIn>): Promise<object> {
  return member.call(checkInApi.create, { body: aCheckIn(...changes) });
}

describe('reading the conditions of a route', () => {
  it('lists 30 days of check-ins and reports by their day, and nothing private', async () => {
    const { server, ada } = await inLateJuly();
    await checkIn(ada, { date: '2025-07-20', conditions: ['dry'], note: 'Key under the wheel' });
    await report(ada, { date: '2025-07-30' });
    await report(ada, { date: '2025-07-01' });

    await report(ada, { date: '2025-06-30', conditions: ['rockfall'] });
    await report(ada, { routeId: BENINI.id, conditions: ['rockfall'] });
    await checkIn(ada, { date: '2025-07-21', conditions: [] });
    await checkIn(server.member('Ben'), {
      date: '2025-07-31',
      conditions: ['dry'],
      imported: true,
    });

    const response = await server.app.inject(`/routes/${TRIDENTINA.id}/conditions`);

    expect(response.json()).toMatchObject({
      items: [
        { date: '2025-07-30', source: 'conditionReport', author: { displayName: 'Ada' } },
        { date: '2025-07-20', source: 'checkIn', conditions: ['dry'] },
        { date: '2025-07-01', source: 'conditionReport' },
      ],
      hazards: [],
    });
    expect(response.body).not.toContain('Key under the wheel');
  });

  it('leaves out what a moderator has hidden, and all of a suspended member', async () => {
    const { server, ada } = await inLateJuly();
    const [ben, moderator] = [server.member('Ben'), server.member('Mo', 'moderator')];
    await report(ada, { date: '2025-07-30', conditions: ['rockfall'] });
    await checkIn(ada, { date: '2025-07-30', conditions: ['damaged_cable'] });

    for (const body of (await server.guest(conditionApi.ofRoute, FIRST_PAGE)).items) {
      await moderator.call(conditionApi.hide, { body });
      expect(await recordsOf(ada, 'hiddenSighting')).toContainEqual({ id: body.id });
    }

    await report(ada, { date: '2025-07-31', conditions: ['dry'] });
    await report(ben, { date: '2025-07-31', conditions: ['snow_or_ice'] });
    changeMember(server.ctx, ben.id, { suspendedAt: '2025-07-31T12:00:00.000Z' });

    expect(await server.guest(conditionApi.ofRoute, FIRST_PAGE)).toMatchObject({
      items: [{ conditions: ['dry'] }],
      hazards: [],
    });
  });

  it('names a hazard on the first page, however many fair days came after it', async () => {
    const { server, ada } = await inLateJuly();
    await report(ada, { date: '2025-07-03', conditions: ['damaged_cable'] });
    await checkIn(ada, { date: '2025-07-05', conditions: ['dry', 'damaged_cable'] });

    for (let pair = 0; pair < 20; pair += 1) {
      const climber = server.member(`Climber ${pair}`);
      await report(climber, { date: '2025-07-25', conditions: ['dry'] });
      await checkIn(climber, { date: '2025-07-25', conditions: ['dry'] });
    }

    const first = await server.guest(conditionApi.ofRoute, FIRST_PAGE);
    const query = { cursor: first.next ?? '' };
    const last = await server.guest(conditionApi.ofRoute, { ...FIRST_PAGE, query });
    const ids = [...first.items, ...last.items].map(({ id }) => id);

    expect(first.hazards).toMatchObject([{ date: '2025-07-05' }]);
    expect([ids.length, new Set(ids).size, last.next]).toEqual([42, 42, null]);
  });

  it('leaves out a blocked author for the member who blocked them, but not their hazard', async () => {
    const { server, ada } = await inLateJuly();
    const ben = server.member('Ben');
    await report(ben, { conditions: ['rockfall'] });
    await checkIn(ben, { date: '2025-07-20', conditions: ['dry'] });

    await ada.call(blockApi.create, { body: { blockedId: ben.id } });

    expect(await ada.call(conditionApi.ofRoute, FIRST_PAGE)).toMatchObject({
      items: [],
      hazards: [{ conditions: ['rockfall'] }],
      next: null,
    });
    expect((await server.guest(conditionApi.ofRoute, FIRST_PAGE)).items).toHaveLength(2);
  });
});

describe('reporting conditions without a check-in', () => {
  it('counts once, earns nothing, and stays deleted', async () => {
    const { server, ada } = await inLateJuly();
    const body = aConditionReport();

    await report(ada, body);
    await report(ada, body);
    expect((await server.guest(conditionApi.ofRoute, FIRST_PAGE)).items).toHaveLength(1);
    expect(await reputationOf(ada)).toBe(0);

    await ada.call(conditionApi.remove, { params: body });
    await expect(report(ada, body)).rejects.toMatchObject({ status: 410 });
    expect((await server.guest(conditionApi.ofRoute, FIRST_PAGE)).items).toEqual([]);
  });

  it('refuses an empty report, a day to come and an unknown route', async () => {
    const { ada } = await inLateJuly();

    await expect(report(ada, { conditions: [] })).rejects.toThrow(/conditions/);
    await expect(report(ada, { date: '2025-08-05' })).rejects.toMatchObject({
      code: 'future_date',
    });
    await expect(report(ada, { routeId: 'nowhere' })).rejects.toMatchObject({ status: 404 });
  });
});
