import { accountApi } from '@cengia/core/account';
import { type Correction, correctionApi, type Decision } from '@cengia/core/corrections';
import { routeApi } from '@cengia/core/routes';
import { describe, expect, it } from 'vitest';

import { TRIDENTINA_FACTS } from '../../../../test/support/catalogue';
import { aCorrection, suggest } from '../../../../test/support/corrections';
import { TRIDENTINA } from '../../../../test/support/factories';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember } from '../../../../test/support/testServer';

const params = { id: TRIDENTINA.id };

async function memberAndModerator(): Promise<[TestMember, TestMember]> {
  const server = await serverForTest();

  return [server.member('Ada'), server.member('Mara', 'moderator')];
}

function decide(by: TestMember, id: string, status: Decision['status']): Promise<Correction> {
  return by.call(correctionApi.decide, { params: { id }, body: { status } });
}

describe('suggesting a correction', () => {
  it('changes the route once a moderator accepts, and tells the member', async () => {
    const [ada, mara] = await memberAndModerator();
    const body = { ...aCorrection({ durationMin: 135 }), note: 'Timed it' };

    await ada.call(correctionApi.create, { body });
    await ada.call(correctionApi.create, { body });
    expect((await mara.call(correctionApi.waiting, { query: {} })).items).toMatchObject([
      {
        ...body,
        author: { displayName: 'Ada' },
        route: { durationMin: TRIDENTINA_FACTS.durationMin },
      },
    ]);

    await decide(mara, body.id, 'accepted');

    expect(await ada.call(routeApi.get, { params })).toMatchObject({ durationMin: 135 });
    expect(await recordsOf(ada, 'correction')).toMatchObject([{ status: 'accepted' }]);
    expect(await recordsOf(ada, 'notice')).toMatchObject([{ news: { accepted: true } }]);
    expect((await mara.call(correctionApi.waiting, { query: {} })).items).toEqual([]);
  });

  it('leaves the route alone when it is declined or withdrawn', async () => {
    const [ada, mara] = await memberAndModerator();
    const [declined, withdrawn] = [await suggest(ada), await suggest(ada)];

    await decide(mara, declined.id, 'declined');
    await ada.call(correctionApi.withdraw, { params: { id: withdrawn.id } });

    await expect(decide(mara, declined.id, 'accepted')).rejects.toMatchObject({ status: 409 });
    await expect(decide(mara, withdrawn.id, 'accepted')).rejects.toMatchObject({ status: 404 });
    expect(await ada.call(routeApi.get, { params })).toMatchObject({
      durationMin: TRIDENTINA_FACTS.durationMin,
    });
    expect(await recordsOf(ada, 'notice')).toMatchObject([{ news: { accepted: false } }]);
  });

  it('does not undo a later edit when it is accepted a second time', async () => {
    const [ada, mara] = await memberAndModerator();
    const { id } = await suggest(ada, { durationMin: 135 });

    await decide(mara, id, 'accepted');
    await mara.call(routeApi.edit, { params, body: { durationMin: 150 } });
    await decide(mara, id, 'accepted');

    expect(await ada.call(routeApi.get, { params })).toMatchObject({ durationMin: 150 });
    expect(await recordsOf(ada, 'notice')).toHaveLength(1);
  });

  it('is checked against the route when it is sent, and again when it is accepted', async () => {
    const [ada, mara] = await memberAndModerator();
    const reversed = { status: 422, code: 'altitudes_reversed' };

    await expect(suggest(ada, { altMinM: 2600 })).rejects.toMatchObject(reversed);

    const { id } = await suggest(ada, { altMinM: 2300 });
    await mara.call(routeApi.edit, { params, body: { altMaxM: 2200 } });

    await expect(decide(mara, id, 'accepted')).rejects.toMatchObject(reversed);
    expect(await recordsOf(ada, 'correction')).toMatchObject([{ status: 'open' }]);
  });

  it("leaves the queue with its author's account, while accepted facts stay", async () => {
    const [ada, mara] = await memberAndModerator();
    await decide(mara, (await suggest(ada, { durationMin: 135 })).id, 'accepted');
    await suggest(ada, { gainM: 500 });

    await ada.call(accountApi.remove, {});

    expect((await mara.call(correctionApi.waiting, { query: {} })).items).toEqual([]);
    expect(await mara.call(routeApi.get, { params })).toMatchObject({ durationMin: 135 });
  });

  it('stops at twenty waiting for each member, and pages the queue', async () => {
    const [ada, mara] = await memberAndModerator();
    const { id } = await suggest(ada);
    await Promise.all(Array.from({ length: 19 }, () => suggest(ada)));

    await expect(suggest(ada)).rejects.toMatchObject({ code: 'too_many_corrections' });
    await suggest(mara);

    const first = await mara.call(correctionApi.waiting, { query: {} });
    const second = await mara.call(correctionApi.waiting, { query: { cursor: first.next ?? '' } });
    expect([first.items.length, second.items.length, second.next]).toEqual([20, 1, null]);

    await decide(mara, id, 'declined');
    expect(await suggest(ada)).toMatchObject({ status: 'open' });
  });
});
