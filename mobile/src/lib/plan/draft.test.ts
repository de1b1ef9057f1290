import { USUAL_PLAN } from '@cengia/core/plan';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { expect, it } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { deviceMigrations } from '@/src/lib/db/migrations';
import { Preferences } from '@/src/lib/db/preferences';

import { draftOf, planFromTyped } from './draft';

it('makes a plan of the times that an earlier release kept, without the unreadable ones', () => {
  const typed = { approach: '1,5 h', route: '7', descent: '99h', margin: '0', lastLift: '16.30' };

  expect(planFromTyped('a', {})).toEqual(USUAL_PLAN);
  expect(planFromTyped('a', typed)).toEqual({
    ...USUAL_PLAN,
    marginMin: 0,
    lastLift: 16 * 60 + 30,
    stages: [{ name: 'approach', routeId: 'a', after: null, minutes: 90 }],
  });
});

it("takes a guest's plan along at sign-in, and off the phone at sign-out", async () => {
  const phone = new SessionOnPhone(await serverForTest());
  const day = { routeIds: ['a'], date: '2027-07-17', plan: { ...USUAL_PLAN, pace: 125 } };

  async function asGuest(): Promise<Preferences> {
    const file = await phone.host.databases.open('device.db');

    return await Preferences.load(await Database.open(file, deviceMigrations));
  }

  await (await asGuest()).set(draftOf('a'), day);
  await phone.signIn('Ada');

  const session = await phone.launch();
  expect(session.account?.preferences.get(draftOf('a'))).toEqual(day);

  await session.signOut();
  expect((await asGuest()).get(draftOf('a'))).toBeNull();
});
