import { randomUUID } from 'node:crypto';

import { accountApi } from '@cengia/core/account';
import { blockApi } from '@cengia/core/blocks';
import { groupApi } from '@cengia/core/groups';
import { inboxApi, type Notice } from '@cengia/core/inbox';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { favourites } from '../../tables/favourites';
import { groupMembers, groups } from '../../tables/groups';
import { notices } from '../../tables/inbox';
import { listItems, lists } from '../../tables/lists';
import { editRoute } from '../routes/facts';
import { inboxFeature } from '.';
import { notify } from './notify';

const createdAt = '2026-07-09T10:00:00.000Z';
const LIKE = { kind: 'photo_liked', photoId: 'photo', routeId: BENINI.id } as const;
const ROCKFALL = { reason: 'Rockfall', checkedOn: '2026-07-09' };

let server: TestServer;
let ada: TestMember;
let bea: TestMember;

function inboxOf(member: TestMember): Promise<Notice[]> {
  return recordsOf(member, 'notice');
}

function plan({ id: ownerId }: TestMember, routeId: string, groupId?: string): void {
  const { db } = server.ctx;
  const id = randomUUID();

  db.insert(lists).values({ id, ownerId, groupId, name: 'Summer', position: 0, createdAt }).run();
  db.insert(listItems).values({ listId: id, routeId, position: 0 }).run();
}

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(createdAt);
  ada = server.member('Ada');
  bea = server.member('Bea');
});

describe('the inbox', () => {
  it('comes by sync, and only its owner can mark it as read', async () => {
    notify(server.ctx, ada.id, LIKE, bea.id);
    const body = { ids: (await inboxOf(ada)).map(({ id }) => id) };

    await bea.call(inboxApi.markRead, { body });
    expect(await inboxOf(ada)).toMatchObject([{ news: LIKE, actorName: 'Bea', read: false }]);

    await ada.call(inboxApi.markRead, { body });
    expect(await inboxOf(ada)).toMatchObject([{ read: true }]);
    expect(await inboxOf(bea)).toEqual([]);
  });

  it('tells of a like once, however often it is taken back and given again', async () => {
    notify(server.ctx, ada.id, LIKE, bea.id);
    notify(server.ctx, ada.id, LIKE, bea.id);
    notify(server.ctx, ada.id, { ...LIKE, photoId: 'another' }, bea.id);

    expect(await inboxOf(ada)).toHaveLength(2);
  });

  it('holds nothing from a blocked member, from before the block or after', async () => {
    notify(server.ctx, ada.id, { ...LIKE, photoId: 'earlier' }, bea.id);
    await ada.call(blockApi.create, { body: { blockedId: bea.id } });
    notify(server.ctx, ada.id, LIKE, bea.id);
    notify(server.ctx, ada.id, { kind: 'badge_earned', code: 'expert' });

    expect(await inboxOf(ada)).toMatchObject([{ news: { kind: 'badge_earned' } }]);
  });

  it('no longer names a member who has left', async () => {
    notify(server.ctx, ada.id, LIKE, bea.id);
    notify(server.ctx, bea.id, LIKE, ada.id);

    await bea.call(accountApi.remove, {});

    expect(server.ctx.db.select().from(notices).all()).toEqual([]);
  });

  it.each([
    ['2026-10-06T10:00:00Z', 1],
    ['2026-10-08T10:00:00Z', 0],
  ])('keeps a notice for 90 days: at %s it holds %i', async (later, held) => {
    notify(server.ctx, ada.id, LIKE, bea.id);

    server.setTime(later);
    await inboxFeature.tidy?.(server.ctx, []);

    expect(await inboxOf(server.member('Ada'))).toHaveLength(held);
  });
});

describe('a closure', () => {
  const announced = [{ news: { kind: 'route_closed', routeId: TRIDENTINA.id } }];

  it('is announced once to those who plan the route, and to no one else', async () => {
    const cleo = server.member('Cleo');
    const liked = [ada, bea].map(({ id }) => ({ userId: id, routeId: TRIDENTINA.id, createdAt }));
    server.ctx.db.insert(favourites).values(liked).run();
    plan(ada, TRIDENTINA.id);
    plan(cleo, BENINI.id);

    editRoute(server.ctx, TRIDENTINA.id, { closure: ROCKFALL });
    editRoute(server.ctx, TRIDENTINA.id, { closure: { ...ROCKFALL, checkedOn: '2026-07-10' } });

    expect(await inboxOf(ada)).toMatchObject(announced);
    expect(await inboxOf(bea)).toMatchObject(announced);
    expect(await inboxOf(cleo)).toEqual([]);
  });

  it('is dated when the route closed, and is no news to those who have synced or joined since', async () => {
    server.setTime(createdAt);
    plan(ada, TRIDENTINA.id);
    editRoute(server.ctx, TRIDENTINA.id, { closure: ROCKFALL });
    await inboxOf(bea);

    server.setTime(addDays(createdAt, 3).toISOString());
    const newcomer = server.member('Cleo');
    for (const member of [bea, newcomer]) plan(member, TRIDENTINA.id);

    await inboxOf(ada);
    expect(await inboxOf(ada)).toMatchObject([{ ...announced[0], createdAt }]);
    expect(await inboxOf(bea)).toEqual([]);
    expect(await inboxOf(newcomer)).toEqual([]);
  });

  it("reaches the members of a group that has it on the group's list", async () => {
    const { db } = server.ctx;
    const group = { id: 'rope', ownerId: ada.id, name: 'Rope', inviteCode: 'code', createdAt };
    db.insert(groups).values(group).run();
    db.insert(groupMembers)
      .values({ groupId: group.id, userId: bea.id, role: 'member', joinedAt: createdAt })
      .run();
    plan(ada, TRIDENTINA.id, group.id);

    editRoute(server.ctx, TRIDENTINA.id, { closure: ROCKFALL });

    expect(await inboxOf(bea)).toMatchObject(announced);
  });
});

describe('news of a group', () => {
  it.each<[string, (id: string) => Promise<unknown>]>([
    ['removed', (id) => ada.call(groupApi.removeMember, { params: { id, userId: bea.id } })],
    ['deleted', (id) => ada.call(groupApi.remove, { params: { id } })],
    ['inherited', (id) => ada.call(groupApi.leave, { params: { id } })],
    ['inherited', () => ada.call(accountApi.remove, {})],
  ])('tells a member what became of their place in it: %s', async (change, act) => {
    const group = await startGroup(ada);
    await joinGroup(bea, group);
    await act(group.id);

    expect(await inboxOf(bea)).toMatchObject([
      { news: { kind: 'group_changed', change, groupId: group.id, groupName: group.name } },
    ]);
  });
});
