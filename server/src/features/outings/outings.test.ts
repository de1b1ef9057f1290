import { conditionApi } from '@cengia/core/conditions';
import { GUESTS_PER_OUTING, type Outing, outingApi } from '@cengia/core/outings';
import { routeApi } from '@cengia/core/routes';
import { beforeEach, describe, expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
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
import { editRoute } from '../routes/facts';

const TODAY = '2037-07-14';
const SATURDAY = '2037-07-18';

let server: TestServer;
let ada: TestMember;
let bea: TestMember;
let cem: TestMember;
let outing: Outing;

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(`${TODAY}T10:00:00.000Z`);
  [ada, bea, cem] = [server.member('Ada'), server.member('Bea'), server.member('Cem')];

  outing = await planOuting(ada, { date: SATURDAY });
  await joinOuting(bea, outing);
  await joinOuting(cem, outing);
});

describe('answers', () => {
  it("reach the others' phones, and the organiser hears only each person's latest", async () => {
    const phone = outingsOnPhone(cem);
    await phone();

    await answerOuting(bea, outing, { answer: 'maybe', note: 'I can drive' });
    await answerOuting(bea, outing, { answer: 'going' });

    expect((await phone())[0]).toMatchObject({
      goingCount: 2,
      people: [
        { member: { displayName: 'Ada' }, answer: 'going' },
        { member: { displayName: 'Bea' }, answer: 'going', note: 'I can drive' },
        { member: { displayName: 'Cem' }, answer: null },
      ],
    });
    expect(await outingNewsOf(ada)).toEqual([null, 'going']);
  });

  it('give the last place to one of two who ask at once, and free it when they step back', async () => {
    await ada.call(outingApi.edit, { params: outing, body: { places: 2 } });

    const [first, second] = await Promise.allSettled(
      [bea, cem].map((member) => answerOuting(member, outing, { answer: 'going' })),
    );
    const [winner, loser] = first?.status === 'fulfilled' ? [bea, cem] : [cem, bea];

    expect([first, second].filter((each) => each?.status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'outing_full' } },
    ]);

    await answerOuting(winner, outing, { answer: 'going', note: 'Still in' });
    await winner.call(outingApi.leave, { params: outing });

    expect(await answerOuting(loser, outing, { answer: 'going' })).toMatchObject({ goingCount: 2 });
    expect(await recordsOf(winner, 'outing')).toEqual([]);
  });
});

it("keeps each person's kit to themselves", async () => {
  const params = { id: outing.id, item: 'torch' } as const;
  await bea.call(outingApi.tickKit, { params, body: { packed: true } });

  expect(await recordsOf(bea, 'kitTick')).toMatchObject([{ item: 'torch', packed: true }]);
  expect(await recordsOf(ada, 'kitTick')).toEqual([]);
});

describe('the organiser', () => {
  it('tells everyone of a new day, and of the rest only those who may come', async () => {
    await answerOuting(cem, outing, { answer: 'cant' });

    for (const body of [{ places: 9 }, { meetAt: 390 }, { date: '2037-07-19' }]) {
      await ada.call(outingApi.edit, { params: outing, body });
    }
    await ada.call(outingApi.remove, { params: outing });

    expect(await outingNewsOf(bea)).toEqual(['rearranged', 'moved', 'cancelled']);
    expect(await outingNewsOf(cem)).toEqual(['moved']);
    await expect(answerOuting(bea, outing, { answer: 'going' })).rejects.toMatchObject({
      code: 'deleted',
    });
  });

  it('is the only one who can change it', async () => {
    const edit = bea.call(outingApi.edit, { params: outing, body: { cancelled: true } });

    await expect(edit).rejects.toMatchObject({ status: 403 });
  });

  it('replaces the link, which lets in nobody who was removed', async () => {
    await ada.call(outingApi.removeMember, { params: { id: outing.id, userId: bea.id } });
    const renewed = await ada.call(outingApi.renewInvite, { params: outing });

    await expect(joinOuting(server.member('Dan'), outing)).rejects.toMatchObject({ status: 404 });
    await expect(joinOuting(bea, renewed)).rejects.toMatchObject({ code: 'removed_from_outing' });
    expect(await outingNewsOf(bea)).toEqual(['removed']);
    expect(await recordsOf(cem, 'outing')).toMatchObject([{ inviteCode: renewed.inviteCode }]);
  });
});

it('lets only so many in by its link', async () => {
  for (let count = 2; count < GUESTS_PER_OUTING; count += 1) {
    await joinOuting(server.member(`Guest ${count}`), outing);
  }

  await expect(joinOuting(server.member('Dan'), outing)).rejects.toMatchObject({
    code: 'too_many_guests',
  });
  expect((await joinOuting(bea, outing)).people).toHaveLength(GUESTS_PER_OUTING + 1);
});

describe('its routes', () => {
  it('are warned of once for each day: of a hazard, and of a closure that covers it', async () => {
    const closure = { reason: 'Nesting', checkedOn: TODAY, from: '07-19', until: '07-31' };
    const body = aConditionReport({ date: TODAY, conditions: ['rockfall', 'crowded'] });

    await answerOuting(cem, outing, { answer: 'cant' });
    editRoute(server.ctx, TRIDENTINA.id, { closure });
    await ada.call(conditionApi.create, { body });
    await outingNewsOf(bea);
    expect(await outingNewsOf(bea)).toEqual(['rockfall']);

    await ada.call(outingApi.edit, { params: outing, body: { date: '2037-07-19' } });
    expect(await outingNewsOf(bea)).toEqual(['rockfall', 'moved', 'closed', 'rockfall']);
    expect(await outingNewsOf(cem)).toEqual(['moved']);
  });

  it('are warned of when a ferrata on the way down closes', async () => {
    editRoute(server.ctx, BENINI.id, { closure: { reason: 'Works', checkedOn: TODAY } });
    editRoute(server.ctx, TRIDENTINA.id, { dayTakes: [BENINI.id] });

    expect(await recordsOf(bea, 'notice')).toMatchObject([{ news: { routeId: BENINI.id } }]);
  });

  it('follow a merge, and count once', async () => {
    const phone = outingsOnPhone(bea);
    const moderator = server.member('Moderator', 'moderator');
    const routeIds = [BENINI.id, TRIDENTINA.id];

    await ada.call(outingApi.edit, { params: outing, body: { routeIds } });
    await phone();
    await moderator.call(routeApi.merge, { params: BENINI, body: { into: TRIDENTINA.id } });

    expect(await phone()).toMatchObject([{ routeIds: [TRIDENTINA.id] }]);
    expect((await planOuting(ada, { routeIds })).routeIds).toEqual([TRIDENTINA.id]);
  });

  it('must be in the catalogue', async () => {
    await expect(planOuting(ada, { routeIds: ['nowhere'] })).rejects.toMatchObject({ status: 404 });
  });
});
