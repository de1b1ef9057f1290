import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { ALL_DATED_TICKS_MAX, BATCH_MAX, importApi } from '@cengia/core/imports';
import { beforeEach, expect, it } from 'vitest';

import { aCheckIn } from '../../../../test/support/factories';
import { beginImport } from '../../../../test/support/imports';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember } from '../../../../test/support/testServer';

const IN_2016 = { date: '2016-01-01', datePrecision: 'year' } as const;
const DATING = { was: '2025-01-01', given: IN_2016.date, filled: {} };

let ada: TestMember;

beforeEach(async () => {
  ada = (await serverForTest()).member('Ada');
});

it('keeps a second climb of one year, in the batch after the first has dated a tick', async () => {
  const tick = await ada.call(checkInApi.create, { body: aCheckIn({ imported: true }) });
  const params = await beginImport(ada, { datedTicks: [{ id: tick.id, ...DATING }] });
  const [first, second] = [{ ...aCheckIn(IN_2016), tickId: tick.id }, aCheckIn(IN_2016)];

  for (const climb of [first, second, first, second]) {
    await ada.call(importApi.addClimbs, { params, body: { checkIns: [climb] } });
  }

  expect(await recordsOf(ada, 'checkIn')).toMatchObject([IN_2016, IN_2016]);
});

it('counts the records of all kinds towards the limit of a batch', async () => {
  const params = await beginImport(ada);
  const body = {
    checkIns: Array.from({ length: BATCH_MAX }, () => aCheckIn(IN_2016)),
    ownRoutes: [{ id: randomUUID(), name: 'Test gorge' }],
  };

  await expect(ada.call(importApi.addClimbs, { params, body })).rejects.toMatchObject({
    status: 400,
  });
});

it("limits the ticks that a member's imports date between them", async () => {
  const datedTicks = Array.from({ length: 1000 }, () => ({ id: randomUUID(), ...DATING }));

  for (let dated = 0; dated < ALL_DATED_TICKS_MAX; dated += datedTicks.length) {
    await beginImport(ada, { datedTicks });
  }

  await expect(beginImport(ada, { datedTicks })).rejects.toMatchObject({ code: 'logbook_full' });
});
