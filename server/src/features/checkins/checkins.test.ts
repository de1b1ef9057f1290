import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { routeApi } from '@cengia/core/routes';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { TRIDENTINA_FACTS } from '../../../../test/support/catalogue';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
});

describe('checking in', () => {
  it('can be undone by an id in capitals, as `uuidgen` prints it', async () => {
    const id = aCheckIn().id.toUpperCase();

    await ada.call(checkInApi.create, { body: aCheckIn({ id }) });
    await ada.call(checkInApi.remove, { params: { id } });

    expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });
  });

  it('counts a repeat once as a route, and twice as gain and points', async () => {
    await ada.call(checkInApi.create, { body: aCheckIn() });
    await ada.call(checkInApi.create, { body: aCheckIn() });

    expect(await ada.call(meApi.get, {})).toMatchObject({
      reputation: 20,
      stats: {
        completedCount: 1,
        maxAltitudeM: TRIDENTINA_FACTS.altMaxM,
        totalGainM: 2 * TRIDENTINA_FACTS.gainM,
        regionsCount: 1,
      },
      badges: [{ code: 'first_via_ferrata' }],
    });
  });

  it('changes nothing when the same id comes again, and refuses it from someone else', async () => {
    const body = aCheckIn({ note: 'First' });
    const first = await ada.call(checkInApi.create, { body });

    expect(await ada.call(checkInApi.create, { body: { ...body, note: 'Again' } })).toEqual(first);
    await expect(server.member('Bea').call(checkInApi.create, { body })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('accepts any day that has begun somewhere, and no later one', async () => {
    server.setTime('2025-07-14T10:00:00Z');

    await ada.call(checkInApi.create, { body: aCheckIn({ date: '2025-07-15' }) });
    await expect(
      ada.call(checkInApi.create, { body: aCheckIn({ date: '2025-07-16' }) }),
    ).rejects.toMatchObject({ status: 422, code: 'future_date' });
  });

  it.each([
    ['note', { note: 'x'.repeat(501) }],
    ['rating', { rating: 6 }],
    ['date', { date: '2025-02-30' }],
  ])('names a bad %s', async (field, changes) => {
    await expect(ada.call(checkInApi.create, { body: aCheckIn(changes) })).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(`^${field}: `),
    });
  });

  it('imports a route once, for statistics and no points', async () => {
    await ada.call(checkInApi.create, { body: aCheckIn({ imported: true }) });
    await ada.call(checkInApi.create, { body: aCheckIn({ imported: true }) });

    expect(await ada.call(meApi.get, {})).toMatchObject({
      reputation: 0,
      stats: { totalGainM: TRIDENTINA_FACTS.gainM },
    });
  });

  it("gives a route one vote a member: the latest climb's", async () => {
    await ada.call(checkInApi.create, { body: aCheckIn({ date: '2025-08-02', rating: 5 }) });
    await ada.call(checkInApi.create, { body: aCheckIn({ date: '2025-08-01', rating: 1 }) });
    await server.member('Bea').call(checkInApi.create, { body: aCheckIn({ rating: 4 }) });

    expect(await server.guest(routeApi.get, { params: TRIDENTINA })).toMatchObject({
      checkinCount: 3,
      avgRating: 4.5,
    });
  });
});

describe('editing and deleting', () => {
  it('never lets a replayed edit undo a later one', async () => {
    const params = await ada.call(checkInApi.create, { body: aCheckIn({ rating: 3 }) });
    const keyed = { headers: { 'Idempotency-Key': 'first-edit' } };

    await ada.call(checkInApi.edit, { params, body: { note: 'Early' } }, keyed);
    await ada.call(checkInApi.edit, { params, body: { note: 'Late' } });
    await ada.call(checkInApi.edit, { params, body: { note: 'Early' } }, keyed);

    const { items } = await ada.call(syncApi.pull, { query: {} });
    expect(items.find(({ id }) => id === params.id)?.record).toMatchObject({
      note: 'Late',
      rating: 3,
    });
  });

  it('recounts after a deletion, keeps the badge, and lets nothing revive the check-in', async () => {
    const body = aCheckIn();
    await ada.call(checkInApi.create, { body });
    await ada.call(checkInApi.remove, { params: body });

    await expect(ada.call(checkInApi.create, { body })).rejects.toMatchObject({ status: 410 });
    expect(await ada.call(meApi.get, {})).toMatchObject({
      reputation: 0,
      stats: { completedCount: 0, totalGainM: 0 },
      badges: [{ code: 'first_via_ferrata' }],
    });
  });
});

it('keeps dated imports of a logged route, and skips an undated one', async () => {
  for (const datePrecision of ['day', 'year', 'unknown', undefined] as const) {
    const body = aCheckIn({ date: '2016-08-14', datePrecision, imported: true });
    await ada.call(checkInApi.create, { body });
  }

  expect(await recordsOf(ada, 'checkIn')).toMatchObject([
    { date: '2016-08-14' },
    { date: '2016-01-01' },
  ]);
});
