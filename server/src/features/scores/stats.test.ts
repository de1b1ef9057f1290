import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { profileApi } from '@cengia/core/profiles';
import { rankingApi } from '@cengia/core/rankings';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { editRoute } from '../routes/facts';

const HEART_OF_STEEL = expect.arrayContaining([
  expect.objectContaining({ code: 'heart_of_steel' }),
]);
const RECOUNTED = { stats: { totalGainM: 10_000 }, badges: HEART_OF_STEEL };

describe("once a route's gain is corrected", () => {
  const climbs = Array.from({ length: 5 }, (_, n) => aCheckIn({ date: `2026-08-0${1 + (n % 2)}` }));
  let server: TestServer;
  let ada: TestMember;
  let cursor: number | undefined;

  beforeEach(async () => {
    server = await serverForTest();
    ada = server.member('Ada');

    for (const body of climbs) await ada.call(checkInApi.create, { body });
    cursor = (await ada.call(syncApi.pull, { query: {} })).items.at(-1)?.seq;

    editRoute(server.ctx, TRIDENTINA.id, { gainM: 2000 });
  });

  it("a climber's phone pulls the new statistics and badge, once", async () => {
    const { items } = await ada.call(syncApi.pull, { query: { cursor } });
    expect(items).toMatchObject([{ type: 'notice' }, { type: 'me', record: RECOUNTED }]);

    const again = await ada.call(syncApi.pull, { query: { cursor: items.at(-1)?.seq } });
    expect(again.items).toEqual([]);
  });

  it('others see them on the profile, before the climber has been back', async () => {
    expect(await server.guest(profileApi.get, { params: ada })).toMatchObject(RECOUNTED);
  });

  it('the badge stays, though a climb is deleted before anyone has looked', async () => {
    for (const params of climbs) await ada.call(checkInApi.remove, { params });

    const stats = { totalGainM: 0 };
    expect(await ada.call(meApi.get, {})).toMatchObject({ stats, badges: HEART_OF_STEEL });
  });

  it('the rankings follow a new name too', async () => {
    const query = { type: 'route', day: '2026-08-01' } as const;
    await server.guest(rankingApi.list, { query });

    editRoute(server.ctx, TRIDENTINA.id, { name: 'Pisciadù' });

    const { items } = await server.guest(rankingApi.list, { query });
    expect(items).toMatchObject([{ name: 'Pisciadù', score: 5 }]);
  });
});
