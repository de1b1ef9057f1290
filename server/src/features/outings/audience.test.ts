import { accountApi } from '@cengia/core/account';
import { blockApi } from '@cengia/core/blocks';
import { type Group, groupApi } from '@cengia/core/groups';
import { type Outing, outingApi, OUTINGS_PER_GROUP } from '@cengia/core/outings';
import { beforeEach, describe, expect, it } from 'vitest';

import { joinGroup, startGroup } from '../../../../test/support/groups';
import {
  answerOuting,
  joinOuting,
  outingNewsOf,
  outingsOnPhone,
  planOuting,
} from '../../../../test/support/outings';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { inSteps } from '../../db/transaction';
import { backUp } from '../../recovery/backUp';
import { restore } from '../../recovery/restore';
import { suspend } from '../account/suspension';

type Person = TestMember & { phone: () => Promise<Outing[]> };

let server: TestServer;
let group: Group;
let outing: Outing;

// Olga owns the group, in which Ada organises an outing. Bea is going, and Cem has not said.
let olga: Person;
let ada: Person;
let bea: Person;
let cem: Person;

function person(name: string): Person {
  const member = server.member(name);

  return { ...member, phone: outingsOnPhone(member) };
}

function signAllIn(): void {
  [olga, ada, bea, cem] = [person('Olga'), person('Ada'), person('Bea'), person('Cem')];
}

async function namesSeenBy({ phone }: Person): Promise<string[] | undefined> {
  return (await phone())[0]?.people.map(({ member }) => member.displayName);
}

beforeEach(async () => {
  server = await serverForTest();
  signAllIn();

  group = await startGroup(olga);
  for (const member of [ada, bea, cem]) await joinGroup(member, group);

  outing = await planOuting(ada, { groupId: group.id, meetingPlace: 'At my door' });
  await answerOuting(bea, outing, { answer: 'going' });
  for (const { phone } of [olga, ada, bea, cem]) await phone();
});

describe("a group's outing", () => {
  it('reaches its members, also those who join later, and nobody else', async () => {
    const dan = person('Dan');

    expect(await outingNewsOf(cem)).toEqual(['planned']);
    expect(await dan.phone()).toEqual([]);
    await expect(planOuting(dan, { groupId: group.id })).rejects.toMatchObject({ status: 404 });

    await joinGroup(dan, group);
    expect(await namesSeenBy(dan)).toEqual(['Ada', 'Bea']);
  });

  it('is new to the group that it enters, and only changed to its guests', async () => {
    const dan = person('Dan');
    const params = await joinOuting(dan, await planOuting(ada));
    await ada.call(outingApi.edit, { params, body: { groupId: group.id, meetAt: 390 } });

    expect(await outingNewsOf(cem)).toEqual(['planned', 'planned']);
    expect(await outingNewsOf(dan)).toEqual(['rearranged']);
  });

  it('is lost by one who leaves the group, unless they came by its link', async () => {
    await joinOuting(cem, outing);
    for (const member of [bea, cem]) await member.call(groupApi.leave, { params: group });

    expect(await bea.phone()).toEqual([]);
    expect(await namesSeenBy(cem)).toEqual(['Ada', 'Cem']);
    expect(await outingNewsOf(ada)).toEqual([null, 'cant']);
  });

  it('is closed to one who was removed from the group, until it asks them back', async () => {
    await joinOuting(bea, outing);
    await olga.call(groupApi.removeMember, { params: { id: group.id, userId: bea.id } });
    const renewed = await olga.call(groupApi.renewInvite, { params: group });

    expect(await bea.phone()).toEqual([]);
    await expect(joinOuting(bea, outing)).rejects.toMatchObject({ code: 'removed_from_outing' });

    await joinGroup(bea, renewed);
    expect(await namesSeenBy(bea)).toEqual(['Ada']);
  });

  it('stays closed to one whom its organiser removed, although they are in the group', async () => {
    const params = { id: outing.id, userId: bea.id, item: 'helmet' } as const;

    await bea.call(outingApi.tickKit, { params, body: { packed: true } });
    await ada.call(outingApi.removeMember, { params });
    await bea.call(groupApi.leave, { params: group });
    await joinGroup(bea, group);

    expect(await bea.phone()).toEqual([]);
    expect(await recordsOf(bea, 'kitTick')).toEqual([]);
    await expect(answerOuting(bea, outing, { answer: 'going' })).rejects.toMatchObject({
      code: 'removed_from_outing',
    });
  });

  it.each<[string, () => Promise<unknown>]>([
    ['the group is deleted', () => olga.call(groupApi.remove, { params: group })],
    ['its organiser leaves the group', () => ada.call(groupApi.leave, { params: group })],
    [
      'it is taken out',
      () => ada.call(outingApi.edit, { params: outing, body: { groupId: null } }),
    ],
  ])('stays with those who have answered when %s', async (_when, part) => {
    await part();

    expect(await bea.phone()).toMatchObject([{ groupId: null, goingCount: 2 }]);
    expect(await cem.phone()).toEqual([]);
    expect(await outingNewsOf(cem)).toEqual([]);
  });

  it('makes room for a new one once it is past, and no sooner', async () => {
    const inGroup = { groupId: group.id };
    const past = await planOuting(ada, { ...inGroup, date: '2024-07-06' });
    for (let held = 1; held < OUTINGS_PER_GROUP; held++) await planOuting(olga, inGroup);

    expect(await ada.call(outingApi.get, { params: past })).toMatchObject({ groupId: null });
    await expect(planOuting(olga, inGroup)).rejects.toMatchObject({ code: 'group_outings_full' });
  });
});

describe('a block', () => {
  it.each(['Ada', 'Bea'])('by %s parts a person from the organiser', async (name) => {
    const [blocker, blocked] = name === 'Ada' ? [ada, bea] : [bea, ada];
    await blocker.call(blockApi.create, { body: { blockedId: blocked.id } });

    expect(await bea.phone()).toEqual([]);
    expect(await outingNewsOf(bea)).not.toContain('planned');
    expect(await namesSeenBy(cem)).toEqual(['Ada']);
    await expect(joinOuting(bea, outing)).rejects.toMatchObject({ status: 404 });

    await blocker.call(blockApi.remove, { params: blocked });
    expect(await namesSeenBy(bea)).toEqual(['Ada']);
  });

  it.each(['Bea', 'Cem'])('by %s hides one who is going from the other', async (name) => {
    const [blocker, blocked] = name === 'Bea' ? [bea, cem] : [cem, bea];
    await blocker.call(blockApi.create, { body: { blockedId: blocked.id } });

    expect(await namesSeenBy(cem)).toEqual(['Ada']);
    expect(await cem.phone()).toMatchObject([{ goingCount: 2 }]);
  });
});

describe('an organiser', () => {
  it('who is suspended has the outing cancelled, with none of their words', async () => {
    await inSteps(server.ctx.db, suspend(server.ctx, ada.id));

    expect(await bea.phone()).toMatchObject([{ cancelled: true, meetingPlace: null }]);
    expect(await namesSeenBy(bea)).toEqual(['Bea']);
    expect(await outingNewsOf(bea)).toContain('cancelled');
    await expect(joinOuting(person('Dan'), outing)).rejects.toMatchObject({ status: 404 });
  });

  it('who deletes their account takes the outing along, and the others are told', async () => {
    await ada.call(accountApi.remove, {});

    expect(await bea.phone()).toEqual([]);
    expect(await outingNewsOf(bea)).toEqual(['cancelled']);
  });
});

it('keeps its link and its removals through a restore, even when a phone has to bring it back', async () => {
  const { dataDir } = server.ctx;
  const { folder } = await backUp(server.ctx);

  const later = await planOuting(ada, { groupId: group.id });
  const otherGroup = await startGroup(ada);

  for (const { id } of [outing, later]) {
    await ada.call(outingApi.removeMember, { params: { id, userId: bea.id } });
    await ada.call(outingApi.edit, { params: { id }, body: { cancelled: true } });
  }
  await ada.call(outingApi.edit, { params: outing, body: { groupId: otherGroup.id } });

  await server.app.close();
  await restore(dataDir, folder);
  server = await serverForTest({ dataDir });
  signAllIn();
  await planOuting(ada, later);

  expect(await bea.phone()).toEqual([]);
  expect(await cem.phone()).toMatchObject([{ inviteCode: later.inviteCode, cancelled: true }]);
});
