import { shiftDay } from '@cengia/core/days';
import { profileApi } from '@cengia/core/profiles';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, BENINI } from '../../../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip, reportBy } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { createCheckIn } from '../checkins/queries';
import { changeMember } from '../members/queries';
import { tipRecords } from '../tips/queries';

const TODAY = '2026-07-09';

let server: TestServer;
let params: { id: string };

function climb(changes: Parameters<typeof aCheckIn>[0]): string {
  return createCheckIn(server.ctx, params.id, aCheckIn({ date: TODAY, ...changes })).id;
}

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(`${TODAY}T10:00:00Z`);
  params = { id: server.member('Ada').id };
});

describe('a profile', () => {
  it('shows anyone the statistics, badges and chart, with no imports in the chart', async () => {
    climb({ date: '2025-08-01' });
    climb({ date: '2025-07-31' });
    climb({ routeId: BENINI.id, imported: true });

    const profile = await server.guest(profileApi.get, { params });

    expect(profile).toMatchObject({
      displayName: 'Ada',
      reputation: 20,
      stats: { completedCount: 2 },
      badges: [{ code: 'first_via_ferrata' }],
    });
    expect(profile.checkInsPerMonth.filter(({ count }) => count > 0)).toEqual([
      { month: '2025-08', count: 1 },
    ]);
  });

  it.each(['', '/activity'])('holds nothing private at /users/{id}%s', async (rest) => {
    climb({ note: 'My secret' });

    const { statusCode, body } = await server.app.inject(`/users/${params.id}${rest}`);

    expect(statusCode).toBe(200);
    expect(body).not.toMatch(/secret|termsAcceptedAt|onboarded/);
  });

  it.each(['', '/activity'])('is not found at /users/{id}%s once deleted', async (rest) => {
    changeMember(server.ctx, params.id, { deletedAt: server.ctx.now().toISOString() });

    expect((await server.app.inject(`/users/${params.id}${rest}`)).statusCode).toBe(404);
  });
});

describe('a timeline', () => {
  it('shows reviews, tips and photos, but nothing hidden or imported', async () => {
    const ada = server.member('Ada');
    const review = await ada.call(reviewApi.create, { body: aReview() });
    const tip = await ada.call(tipApi.create, { body: aTip() });
    const spam = await ada.call(tipApi.create, { body: aTip({ text: 'Buy my boots' }) });
    const reporters = ['Bea', 'Cleo', 'Dino'].map((name) => server.member(name));
    await reportBy(reporters, { targetType: 'tip', targetId: spam.id });
    const { mediaId } = await sharePhoto(ada);
    await photosProcessed(server);
    climb({ imported: true });

    const { items } = await server.guest(profileApi.activity, { params, query: {} });

    expect(items.sort((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
      { kind: 'badge', code: 'first_via_ferrata' },
      { kind: 'photo', mediaId },
      { kind: 'review', rating: review.rating, text: review.text },
      { kind: 'tip', text: tip.text },
    ]);
  });

  it('pages through every step once, latest first', async () => {
    const ids = Array.from({ length: 42 }, (_, n) => {
      const date = shiftDay(TODAY, -(n % 14));
      // Late on the day before in UTC, which is this day in Rome.
      const tip = {
        ...aTip(),
        userId: params.id,
        createdAt: `${shiftDay(date, -1)}T23:00:00.000Z`,
      };

      return [climb({ date }), tipRecords.insert(server.ctx, { ...tip, status: 'visible' }).id];
    }).flat();

    const first = await server.guest(profileApi.activity, { params, query: {} });
    const query = { cursor: String(first.next) };
    const second = await server.guest(profileApi.activity, { params, query });

    const steps = [...first.items, ...second.items];
    const days = steps.map(({ date }) => date);
    expect(steps.map(({ id }) => id).sort()).toEqual(
      [...ids, 'first_via_ferrata', 'heart_of_steel'].sort(),
    );
    expect(days).toEqual([...days].sort().reverse());
    expect(second.next).toBeNull();
  });
});
