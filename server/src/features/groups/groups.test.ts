import { randomUUID } from 'node:crypto';

import { accountApi } from '@cengia/core/account';
import { type Group, groupApi } from '@cengia/core/groups';
import { listApi, listItemApi } from '@cengia/core/lists';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { notices } from '../../tables/inbox';

let server: TestServer;
let ada: TestMember;
let bea: TestMember;
let group: Group;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  bea = server.member('Bea');
  group = await startGroup(ada);
  await ada.call(listItemApi.add, { params: group, body: { routeId: TRIDENTINA.id } });
});

/** What a phone that was up to date learns from an event: a record, or null, for each type. */
async function newsFor(member: TestMember, event: () => unknown): Promise<Record<string, unknown>> {
  const before = await member.call(syncApi.pull, { query: {} });
  await event();
  const after = await member.call(syncApi.pull, { query: { cursor: before.items.at(-1)?.seq } });

  return Object.fromEntries(after.items.map(({ type, record }) => [type, record]));
}

describe('joining', () => {
  it("brings the group, its list and the list's routes to the new member's phone", async () => {
    expect(await newsFor(bea, () => joinGroup(bea, group))).toMatchObject({
      group: { id: group.id, memberCount: 2 },
      list: { groupId: group.id, name: group.name },
      listItem: { routeId: TRIDENTINA.id },
    });
  });

  it('tells the owner once, however often the link is opened', async () => {
    await joinGroup(bea, group);
    await joinGroup(bea, group);

    expect(server.ctx.db.select().from(notices).all()).toMatchObject([
      { userId: ada.id, actorId: bea.id, news: { kind: 'group_joined', groupId: group.id } },
    ]);
  });

  it('leaves exactly 50 members when sixty join at once', async () => {
    const joiners = Array.from({ length: 60 }, (_, index) => server.member(`Climber ${index}`));
    const results = await Promise.allSettled(joiners.map((member) => joinGroup(member, group)));
    const refused = results.filter((result) => result.status === 'rejected');

    expect((await ada.call(groupApi.get, { params: group })).members).toHaveLength(50);
    expect(refused).toMatchObject(
      Array.from({ length: 11 }, () => ({ reason: { status: 409, message: 'Group full' } })),
    );
    expect(await joinGroup(ada, group)).toMatchObject({ memberCount: 50 });
  });

  it('shows a guest where a link leads, and "Not found" for an unknown one', async () => {
    const params = { inviteCode: String(group.inviteCode).toUpperCase() };

    expect(await server.guest(groupApi.invite, { params })).toEqual({
      groupId: group.id,
      name: group.name,
      ownerName: 'Ada',
      memberCount: 1,
      standing: 'open',
    });
    await expect(joinGroup(bea, { ...group, inviteCode: 'nothing' })).rejects.toMatchObject({
      status: 404,
      message: 'Not found',
    });
  });

  it('lets in again someone who left, and someone who was removed only by a new link', async () => {
    await joinGroup(bea, group);
    await bea.call(groupApi.leave, { params: group });
    await joinGroup(bea, group);
    await ada.call(groupApi.removeMember, { params: { id: group.id, userId: bea.id } });

    await expect(joinGroup(bea, group)).rejects.toMatchObject({ code: 'removed_from_group' });

    const renewed = await ada.call(groupApi.renewInvite, { params: group });
    await expect(joinGroup(bea, group)).rejects.toMatchObject({ status: 404 });
    expect(await joinGroup(bea, renewed)).toMatchObject({ memberCount: 2 });
  });
});

describe('who may do what', () => {
  it('shows an outsider nothing', async () => {
    await expect(bea.call(groupApi.get, { params: group })).rejects.toMatchObject({ status: 404 });
    await expect(bea.call(listApi.get, { params: group })).rejects.toMatchObject({ status: 403 });
  });

  it("sends any member's edit of the list to the others", async () => {
    await joinGroup(bea, group);
    const body = { routeId: BENINI.id, note: 'Early start' };

    expect(
      await newsFor(ada, () => bea.call(listItemApi.add, { params: group, body })),
    ).toMatchObject({ listItem: body });
  });

  it('keeps renaming, removing and deleting to the owner', async () => {
    await joinGroup(bea, group);
    const params = { id: group.id, userId: ada.id };
    const body = { name: 'Monday club' };
    const refusal = { status: 403 };

    await expect(bea.call(groupApi.rename, { params, body })).rejects.toMatchObject(refusal);
    await expect(bea.call(groupApi.removeMember, { params })).rejects.toMatchObject(refusal);
    await expect(bea.call(groupApi.remove, { params })).rejects.toMatchObject(refusal);
    expect(await newsFor(bea, () => ada.call(groupApi.rename, { params, body }))).toMatchObject({
      group: body,
      list: body,
    });
  });

  it("does not let even the owner share or delete the group's list", async () => {
    const refusal = { code: 'group_list' };
    const sharing = ada.call(listApi.edit, { params: group, body: { shared: true } });

    await expect(sharing).rejects.toMatchObject(refusal);
    await expect(ada.call(listApi.remove, { params: group })).rejects.toMatchObject(refusal);
  });

  it("refuses a group that would take over someone's list", async () => {
    const body = { id: randomUUID(), name: 'Summer' };
    await ada.call(listApi.create, { body });

    await expect(bea.call(groupApi.create, { body })).rejects.toMatchObject({ status: 409 });
  });

  it.each(['ab ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
    await expect(startGroup(ada, name)).rejects.toMatchObject({ status: 400 });
  });
});

describe('losing access', () => {
  beforeEach(() => joinGroup(bea, group));

  it.each([
    ['leaving', () => bea.call(groupApi.leave, { params: group })],
    ['removal', () => ada.call(groupApi.removeMember, { params: { ...group, userId: bea.id } })],
    ['deletion', () => ada.call(groupApi.remove, { params: group })],
  ])('takes the group and its list off the phone after %s', async (_, event) => {
    const { notice, ...records } = await newsFor(bea, event);

    expect(records).toEqual({ group: null, list: null, listItem: null });
  });

  it('passes the group to its longest-standing member, and ends it with the last', async () => {
    const carla = server.member('Carla');
    await joinGroup(carla, group);

    expect(await newsFor(carla, () => ada.call(accountApi.remove, {}))).toMatchObject({
      group: { ownerId: bea.id, memberCount: 2 },
      list: { ownerId: bea.id },
    });

    await bea.call(groupApi.leave, { params: group });
    expect(await carla.call(groupApi.get, { params: group })).toMatchObject({
      members: [{ id: carla.id, role: 'owner' }],
    });

    await carla.call(groupApi.leave, { params: group });
    await expect(joinGroup(bea, group)).rejects.toMatchObject({ status: 404 });
  });
});
