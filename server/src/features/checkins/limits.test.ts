import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import { checkInApi, IMPORTED_CHECK_INS_MAX } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { reportApi } from '@cengia/core/reports';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { aCheckIn } from '../../../../test/support/factories';
import { aTip } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { checkIns } from '../../tables/checkins';
import { tipRecords } from '../tips/queries';

const date = '2026-07-09';

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(`${date}T21:59:00Z`);
  ada = server.member('Ada');
});

/** How many are taken, and why the next is not. */
async function untilRefused(send: (routeId: string) => Promise<unknown>): Promise<string> {
  for (const [taken, { id }] of bundledRoutes.slice(0, 60).entries()) {
    const code = await send(id).then(
      () => null,
      (error) => error.code,
    );
    if (code) return `${taken}, then ${code}`;
  }

  return 'all';
}

it.each([
  ['check-ins', checkInApi.create, aCheckIn],
  ['reports of conditions', conditionApi.create, aConditionReport],
])('takes 3 %s of a route, and 10 in all, for one date', async (_, endpoint, make) => {
  const send = (changes: object): Promise<unknown> => ada.call(endpoint, { body: make(changes) });

  expect(await untilRefused(() => send({ date }))).toBe('3, then day_full');
  expect(await untilRefused((routeId) => send({ date: '2026-07-08', routeId }))).toBe(
    '10, then day_full',
  );
});

it('moves no check-in to a full date, and still edits those on it', async () => {
  const [first, moved] = [aCheckIn({ date }), aCheckIn({ date: '2026-07-08' })];
  for (const body of [first, aCheckIn({ date }), aCheckIn({ date }), moved])
    await ada.call(checkInApi.create, { body });

  const edit = (params: { id: string }): Promise<unknown> =>
    ada.call(checkInApi.edit, { params, body: { date, rating: 4 } });

  await expect(edit(moved)).rejects.toMatchObject({ status: 409, code: 'day_full' });
  expect(await edit(first)).toMatchObject({ rating: 4 });
});

it('holds imported check-ins to a limit of their own', async () => {
  const stored = (): typeof checkIns.$inferInsert => ({
    ...aCheckIn({ date, imported: true }),
    userId: ada.id,
    createdAt: date,
  });

  for (let count = 20; count < IMPORTED_CHECK_INS_MAX; count += 20) {
    server.ctx.db
      .insert(checkIns)
      .values(Array.from({ length: 20 }, stored))
      .run();
  }

  const tick = (routeId: string): Promise<unknown> =>
    ada.call(checkInApi.create, { body: aCheckIn({ date, routeId, imported: true }) });

  expect(await untilRefused(tick)).toBe('20, then logbook_full');
  expect(await ada.call(checkInApi.create, { body: aCheckIn({ date }) })).toMatchObject({ date });
});

it("takes 10 tips on a route, and 30 in Rome's day", async () => {
  const post = (changes = {}): Promise<unknown> => ada.call(tipApi.create, { body: aTip(changes) });

  expect(await untilRefused((routeId) => post({ routeId }))).toBe('30, then tip_quota');

  server.setTime(`${date}T22:00:00Z`);
  expect(await untilRefused(() => post())).toBe('10, then too_many_tips');
});

it("takes 30 reports in Rome's day", async () => {
  const post = { userId: server.member('Bea').id, status: 'visible', createdAt: date } as const;

  function report(): Promise<unknown> {
    const targetId = tipRecords.insert(server.ctx, { ...aTip(), ...post }).id;

    return ada.call(reportApi.create, {
      body: { id: randomUUID(), targetType: 'tip', targetId, reason: 'spam' },
    });
  }

  expect(await untilRefused(report)).toBe('30, then report_quota');

  server.setTime(`${date}T22:00:00Z`);
  expect(await report()).toMatchObject({ status: 'open' });
});
