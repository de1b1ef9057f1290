import { accountApi } from '@cengia/core/account';
import { checkInApi } from '@cengia/core/checkins';
import { rankingApi } from '@cengia/core/rankings';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { aTip } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { blocks } from '../../tables/blocks';
import { createCheckIn } from '../checkins/queries';
import { tipRecords } from '../tips/queries';

const THURSDAY = '2026-07-09';
const MEMBERS = { query: { period: 'week', type: 'user' } } as const;

let server: TestServer;

/** Each climb reaches the server a minute after the one before. */
function climb(name: string, changes: Parameters<typeof aCheckIn>[0] = {}): string {
  server.setTime(new Date(server.ctx.now().getTime() + 60_000).toISOString());

  const checkIn = aCheckIn({ date: THURSDAY, ...changes });

  return createCheckIn(server.ctx, server.member(name).id, checkIn).id;
}

function postTip(userId: string, createdAt: string): void {
  tipRecords.insert(server.ctx, { ...aTip(), userId, status: 'visible', createdAt });
}

async function weekOf(day?: string): Promise<string[]> {
  const { items } = await server.guest(rankingApi.list, { query: { ...MEMBERS.query, day } });

  return items.map(({ position, name, score }) => `${position}. ${name} ${score}`);
}

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(`${THURSDAY}T10:00:00Z`);
});

describe('a ranking', () => {
  it('orders routes by their check-ins, and leaves imported ones out', async () => {
    climb('Ada');
    climb('Ada', { routeId: BENINI.id });
    climb('Bea', { routeId: BENINI.id });
    climb('Cleo', { imported: true });

    expect(await server.guest(rankingApi.list, { query: { period: 'month' } })).toMatchObject({
      firstDay: '2026-07-01',
      lastDay: '2026-07-31',
      ended: false,
      items: [
        { position: 1, periodKey: '2026-07', subjectId: BENINI.id, name: BENINI.name, score: 2 },
        { position: 2, subjectType: 'route', subjectId: TRIDENTINA.id, score: 1 },
      ],
    });
  });

  it('gives a tie to whoever got there first, by what still counts', async () => {
    climb('Bea');
    climb('Ada');
    climb('Ada');
    const id = climb('Bea');
    climb('Cleo');
    expect(await weekOf()).toEqual(['1. Ada 20', '2. Bea 20', '3. Cleo 10']);

    await server.member('Bea').call(checkInApi.remove, { params: { id } });
    expect(await weekOf()).toEqual(['1. Ada 20', '2. Bea 10', '3. Cleo 10']);
  });

  it('closes up behind a deleted account, in every period', async () => {
    const ada = server.member('Ada');
    postTip(ada.id, '2026-05-05T10:00:00.000Z');
    for (const date of [THURSDAY, THURSDAY, '2026-06-02']) climb('Ada', { date });
    climb('Bea');

    await ada.call(accountApi.remove, {});

    for (const period of ['week', 'month'] as const) {
      const query = { period, type: 'user' } as const;

      expect(await server.member('Bea').call(rankingApi.list, { query })).toMatchObject({
        items: [{ name: 'Bea' }],
        own: { position: 1 },
      });
    }
    expect(await weekOf('2026-06-02')).toEqual([]);
    expect(await weekOf('2026-05-05')).toEqual([]);
    expect(await server.guest(rankingApi.list, { query: { period: 'week' } })).toMatchObject({
      items: [{ subjectId: TRIDENTINA.id, score: 1 }],
    });
  });

  it('numbers its pages through, also past midnight, and shows a place far down', async () => {
    for (let count = 1; count <= 53; count += 1) climb(`Climber ${count}`);

    const first = await server.member('Climber 52').call(rankingApi.list, MEMBERS);
    expect(first.items).toHaveLength(50);
    expect(first.own).toMatchObject({ position: 52, name: 'Climber 52', score: 10 });

    server.setTime('2026-07-13T10:00:00Z');
    const query = { ...MEMBERS.query, cursor: String(first.next) };
    expect(await server.guest(rankingApi.list, { query })).toMatchObject({
      items: [51, 52, 53].map((position) => ({ position, name: `Climber ${position}` })),
      next: null,
    });
  });

  it('hides a blocked member without moving anyone up', async () => {
    climb('Bea');
    climb('Ada');
    const ada = server.member('Ada');
    const block = { userId: ada.id, blockedId: server.member('Bea').id, createdAt: THURSDAY };
    server.ctx.db.insert(blocks).values(block).run();

    expect(await ada.call(rankingApi.list, MEMBERS)).toMatchObject({
      items: [{ position: 2 }],
      blockedCount: 1,
    });
  });

  it.each([{ cursor: 'nonsense' }, { day: '0001-01-01' }, { day: '9999-12-31' }])(
    'refuses %o',
    async (query) => {
      await expect(server.guest(rankingApi.list, { query })).rejects.toMatchObject({ status: 400 });
    },
  );
});

describe('midnight in Rome', () => {
  it.each([
    ['a summer Sunday', 'week', '2026-07-12T22:00:00Z', '2026-W28', '2026-W29'],
    ['the day that clocks go forward', 'week', '2026-03-29T22:00:00Z', '2026-W13', '2026-W14'],
    ['the day that clocks go back', 'week', '2026-10-25T23:00:00Z', '2026-W43', '2026-W44'],
    ['a year of 53 weeks', 'week', '2027-01-03T23:00:00Z', '2026-W53', '2027-W01'],
    ['a year whose weeks stop early', 'week', '2025-12-28T23:00:00Z', '2025-W52', '2026-W01'],
    ['a summer month', 'month', '2026-07-31T22:00:00Z', '2026-07', '2026-08'],
    ['December', 'month', '2026-12-31T23:00:00Z', '2026-12', '2027-01'],
  ] as const)('ends %s', async (_, period, midnight, keyBefore, keyAfter) => {
    const userId = server.member('Ada').id;

    for (const [offsetMs, periodKey] of [[-1, keyBefore] as const, [0, keyAfter] as const]) {
      const createdAt = new Date(Date.parse(midnight) + offsetMs).toISOString();
      server.setTime(createdAt);
      postTip(userId, createdAt);

      const ranking = await server.guest(rankingApi.list, { query: { period, type: 'user' } });
      expect(ranking).toMatchObject({ periodKey, ended: false, items: [{ score: 2 }] });
    }
  });

  it("counts Sunday's climb for Sunday when it is sent on Monday", async () => {
    server.setTime('2026-07-13T07:00:00Z');
    climb('Ada', { date: '2026-07-12' });

    expect(await weekOf()).toEqual([]);
    expect(await weekOf('2026-07-12')).toEqual(['1. Ada 10']);
  });
});
