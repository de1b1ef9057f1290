import { checkInApi } from '@cengia/core/checkins';
import { reviewApi } from '@cengia/core/reviews';
import { routeApi } from '@cengia/core/routes';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { aReview, reputationOf } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';

const FIRST_PAGE = { params: TRIDENTINA, query: {} };

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
});

describe('reviewing a route', () => {
  it('lets no late create bring a deleted review back, or replace the next one', async () => {
    const late = { body: aReview() };
    await ada.call(reviewApi.create, late);
    await ada.call(reviewApi.remove, { params: TRIDENTINA });
    await expect(ada.call(reviewApi.create, late)).rejects.toMatchObject({ code: 'deleted' });

    const { text } = await ada.call(reviewApi.create, {
      body: aReview({ text: 'Second thoughts.' }),
    });
    await expect(ada.call(reviewApi.create, late)).rejects.toMatchObject({ code: 'deleted' });

    expect((await server.guest(reviewApi.ofRoute, FIRST_PAGE)).items).toMatchObject([{ text }]);
  });

  it('edits the one review when a member posts again, for no further points', async () => {
    const first = await ada.call(reviewApi.create, { body: aReview() });
    await ada.call(reviewApi.create, { body: aReview({ rating: 2, text: 'Crowded in August.' }) });

    expect((await server.guest(reviewApi.ofRoute, FIRST_PAGE)).items).toMatchObject([
      { id: first.id, rating: 2, text: 'Crowded in August.', editedAt: expect.any(String) },
    ]);
    expect(await reputationOf(ada)).toBe(5);
  });

  it('does not mark a repeat as an edit, and refuses its id for any other review', async () => {
    const body = aReview();
    const first = await ada.call(reviewApi.create, { body });
    const taken = { status: 409 };

    expect(await ada.call(reviewApi.create, { body })).toEqual(first);
    await expect(server.member('Bea').call(reviewApi.create, { body })).rejects.toMatchObject(
      taken,
    );
    await expect(
      ada.call(reviewApi.create, { body: { ...body, routeId: BENINI.id } }),
    ).rejects.toMatchObject(taken);
  });

  it.each([
    ['text', { text: '  too short  ' }],
    ['text', { text: 'x'.repeat(1001) }],
    ['rating', { rating: 0 }],
  ])('names a bad %s', async (field, changes) => {
    const posting = ada.call(reviewApi.create, { body: aReview(changes) });

    await expect(posting).rejects.toThrow(new RegExp(`^${field}: `));
  });

  it("takes the place of the member's check-in rating, until it is deleted", async () => {
    await ada.call(checkInApi.create, { body: aCheckIn({ rating: 2 }) });
    await server.member('Bea').call(checkInApi.create, { body: aCheckIn({ rating: 5 }) });
    const review = await ada.call(reviewApi.create, { body: aReview({ rating: 5 }) });

    expect((await server.guest(reviewApi.ofRoute, FIRST_PAGE)).votes).toEqual([
      { rating: 5, count: 2 },
    ]);

    await ada.call(reviewApi.remove, { params: review });
    expect((await server.guest(routeApi.get, { params: TRIDENTINA })).avgRating).toBe(3.5);
    expect(await reputationOf(ada)).toBe(10);
  });

  it('lets deletion beat a late edit, and lets the member review the route again', async () => {
    await ada.call(reviewApi.create, { body: aReview() });
    await ada.call(reviewApi.remove, { params: TRIDENTINA });

    await expect(
      ada.call(reviewApi.edit, { params: TRIDENTINA, body: { rating: 1 } }),
    ).rejects.toMatchObject({ status: 410 });

    await ada.call(reviewApi.create, { body: aReview() });
    expect(await reputationOf(ada)).toBe(5);
  });
});
