import { blockApi } from '@cengia/core/blocks';
import { bundledRoutes } from '@cengia/core/catalogue';
import { type CheckIn, checkInApi, type NewCheckIn } from '@cengia/core/checkins';
import { type Group, groupApi, routesForGroup } from '@cengia/core/groups';
import { isClosedOn } from '@cengia/core/routes';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { checkInRecords } from '../checkins/records';

let server: TestServer;
let owner: TestMember;
let friend: TestMember;
let params: Group;

beforeEach(async () => {
  server = await serverForTest();
  owner = server.member('Ada');
  friend = server.member('Bea');
  params = await joinGroup(friend, await startGroup(owner));
});

function climb(member: TestMember, changes?: Partial<NewCheckIn>): Promise<CheckIn> {
  return member.call(checkInApi.create, { body: aCheckIn(changes) });
}

describe('the feed', () => {
  it("shows members' climbs by their date, without notes, imports or outsiders", async () => {
    await climb(friend, { date: '2025-08-02', note: 'Secret' });
    await climb(owner, { date: '2025-08-01' });
    await climb(friend, { routeId: BENINI.id, imported: true });
    await climb(server.member('Carla'));

    const reply = await server.app.inject({
      url: `/groups/${params.id}/feed`,
      headers: { authorization: `Bearer ${owner.token}` },
    });

    expect(reply.json()).toMatchObject({
      items: [{ author: { displayName: 'Bea' } }, { author: { displayName: 'Ada' } }],
      next: null,
    });
    expect(reply.body).not.toContain('Secret');
  });

  it('leaves out a blocked member, for the one who blocked them', async () => {
    await climb(friend);
    await owner.call(blockApi.create, { body: { blockedId: friend.id } });

    expect((await owner.call(groupApi.feed, { params, query: {} })).items).toHaveLength(0);
    expect((await friend.call(groupApi.feed, { params, query: {} })).items).toHaveLength(1);
  });

  it('gives each climb once over its pages, even those of one instant', async () => {
    server.setTime('2025-08-10T10:00:00Z');
    const ids: string[] = [];
    for (let count = 0; count < 45; count += 1) {
      const made = {
        userId: (count % 3 ? friend : owner).id,
        createdAt: '2025-08-10T10:00:00.000Z',
      };
      ids.unshift(
        checkInRecords.insert(server.ctx, { ...aCheckIn({ date: '2025-08-01' }), ...made }).id,
      );
    }

    const first = await owner.call(groupApi.feed, { params, query: {} });
    await climb(friend, { date: '2025-08-09' });
    const second = await owner.call(groupApi.feed, { params, query: { cursor: first.next ?? '' } });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.next).toBeNull();
  });
});

describe('what to climb next', () => {
  it('suggests nothing while a member has climbed nothing', async () => {
    await climb(owner);
    const experience = await owner.call(groupApi.experience, { params });

    expect(experience).toEqual({ grade: null, routeIds: [TRIDENTINA.id] });
    expect(routesForGroup(bundledRoutes, experience, '2027-01-10')).toEqual([]);
  });

  it('suggests what is new to all, is not closed, and is at a grade that all have', async () => {
    await climb(owner);
    await climb(friend, { routeId: 'it-sosat', imported: true });

    const routes = routesForGroup(
      bundledRoutes,
      await owner.call(groupApi.experience, { params }),
      '2027-01-10',
    );

    expect(Math.max(...routes.map(({ difficulty }) => difficulty))).toBe(3);
    expect(
      routes.filter(({ id, closure }) => isClosedOn(closure, '2027-01-10') || id === 'it-sosat'),
    ).toEqual([]);
  });
});
