import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { correctionApi } from '@cengia/core/corrections';
import { favouriteApi } from '@cengia/core/favourites';
import { listItemApi } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { editLogApi, moderationApi } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import { rankingApi } from '@cengia/core/rankings';
import { reviewApi } from '@cengia/core/reviews';
import { type NewRoute, type Route, routeApi } from '@cengia/core/routes';
import { syncApi } from '@cengia/core/sync';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, expect, it } from 'vitest';

import { expectTotalsToEqualRecount } from '../../../../test/simulation/recount';
import { aConditionReport } from '../../../../test/support/conditions';
import { aCorrection, aNewRoute } from '../../../../test/support/corrections';
import { aCheckIn } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { makeList, routesOn } from '../../../../test/support/lists';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip, reportBy } from '../../../../test/support/posts';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { requireRoute } from '../routes/queries';
import { attachTrack } from '../tracks/queries';
import { mergingFeature } from '.';
import { finishMerges } from './following';
import { mergeRoute } from './merge';

let server: TestServer;
let ada: TestMember;
let mara: TestMember;
let kept: Route;
let duplicate: Route;

function addRoute(facts: Partial<NewRoute>): Promise<Route> {
  return mara.call(routeApi.create, { body: { ...aNewRoute(), gainM: 400, ...facts } });
}

function merge(params = duplicate, into = kept): Promise<Route> {
  return mara.call(routeApi.merge, { params, body: { into: into.id } });
}

async function useRoute(member: TestMember, { id: routeId }: Route): Promise<void> {
  const { call } = member;
  const checkIn = await call(checkInApi.create, { body: aCheckIn({ routeId, rating: 5 }) });

  await call(conditionApi.create, { body: aConditionReport({ routeId }) });
  await call(correctionApi.create, { body: { ...aCorrection(), routeId } });
  await call(favouriteApi.add, { body: { routeId } });
  await call(reviewApi.create, { body: aReview({ routeId }) });
  await call(tipApi.create, { body: aTip({ routeId }) });
  await makeList(member, 'Summer', [routeId]);
  await sharePhoto(member, { routeId, checkInId: checkIn.id });
  await photosProcessed(server);
}

/** The types of the member's records that name the route. */
async function typesOn(member: TestMember, { id }: Route): Promise<string[]> {
  const { items } = await member.call(syncApi.pull, { query: { cursor: '0' } });

  return items
    .filter(({ record }) => JSON.stringify(record).includes(id))
    .map(({ type }) => type)
    .sort();
}

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  mara = server.member('Mara', 'moderator');
  kept = await addRoute({ name: 'Test ferrata' });
  duplicate = await addRoute({ name: 'Teststeig' });
});

it('moves every kind of record, with points, ratings and ranks', async () => {
  await useRoute(ada, duplicate);
  await useRoute(server.member('Ben'), kept);
  const [types, { reputation }] = [await typesOn(ada, duplicate), await ada.call(meApi.get, {})];

  expect(await merge()).toMatchObject({ id: kept.id, checkinCount: 2, ratingCount: 2 });

  expect(types).toHaveLength(8);
  expect(await typesOn(ada, kept)).toEqual(types);
  expect(await typesOn(ada, duplicate)).toEqual([]);
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation });

  const ranking = await server.guest(rankingApi.list, {
    query: { period: 'month', type: 'route' },
  });
  expect(ranking.items).toMatchObject([{ subjectId: kept.id, score: 2 }]);
  expectTotalsToEqualRecount(server.ctx);
});

it('counts one route for a member who had both, and keeps all their words', async () => {
  const list = await makeList(ada, 'Summer');

  for (const [{ id: routeId, name: note }, rating] of [
    [kept, 2],
    [duplicate, 5],
  ] as const) {
    await ada.call(checkInApi.create, { body: aCheckIn({ routeId, note }) });
    await ada.call(favouriteApi.add, { body: { routeId } });
    await ada.call(listItemApi.add, { params: list, body: { routeId, note } });
    await ada.call(reviewApi.create, { body: aReview({ routeId, rating, text: `On ${note}` }) });
  }

  expect(await merge()).toMatchObject({ checkinCount: 2, ratingCount: 1, avgRating: 5 });

  expect((await ada.call(meApi.get, {})).stats).toMatchObject({
    completedCount: 1,
    totalGainM: 800,
  });
  expect(await recordsOf(ada, 'favourite')).toHaveLength(1);
  expect(await recordsOf(ada, 'listItem')).toMatchObject([{ note: 'Test ferrata\n\nTeststeig' }]);
  expect(await recordsOf(ada, 'review')).toMatchObject([
    { text: 'On Test ferrata\n\nOn Teststeig' },
  ]);
  expectTotalsToEqualRecount(server.ctx);
});

it("keeps each member's notes in a group's list that had both", async () => {
  const { id } = await joinGroup(mara, await startGroup(ada));

  for (const [{ call }, { id: routeId, name: note }] of [
    [ada, kept],
    [ada, duplicate],
    [mara, duplicate],
  ] as const) {
    await call(listItemApi.add, { params: { id }, body: { routeId } });
    await call(listItemApi.setOwnNote, { params: { id, routeId }, body: { note } });
  }
  await merge();

  expect(await recordsOf(ada, 'listItem')).toMatchObject([
    {
      routeId: kept.id,
      memberNotes: [{ note: 'Test ferrata\n\nTeststeig' }, { note: 'Teststeig' }],
    },
  ]);
});

it('leaves one tick where both were ticked as done', async () => {
  for (const { id: routeId } of [duplicate, kept]) {
    await ada.call(checkInApi.create, { body: aCheckIn({ routeId, imported: true }) });
  }

  expect(await merge()).toMatchObject({ checkinCount: 1 });
  expect((await ada.call(meApi.get, {})).stats).toMatchObject({
    completedCount: 1,
    totalGainM: 400,
  });
});

it('keeps the reports on a review that moves', async () => {
  const review = await ada.call(reviewApi.create, { body: aReview({ routeId: duplicate.id }) });
  await reportBy([mara], { targetType: 'review', targetId: review.id });
  await merge();

  const { items } = await mara.call(moderationApi.queue, { query: {} });
  expect(items).toMatchObject([{ targetId: review.id, routeId: kept.id }]);
});

it('lands the writes that a phone had queued for the duplicate', async () => {
  const routeId = duplicate.id;
  await merge();

  await useRoute(ada, duplicate);
  expect(await typesOn(ada, kept)).toHaveLength(8);

  const [{ id }] = await recordsOf(ada, 'list');
  await ada.call(favouriteApi.remove, { params: { routeId } });
  await ada.call(listItemApi.remove, { params: { id, routeId } });
  await ada.call(reviewApi.remove, { params: duplicate });
  expect(await typesOn(ada, kept)).toEqual([
    'checkIn',
    'conditionReport',
    'correction',
    'photo',
    'tip',
  ]);
});

it('takes writes and counts one route at every step, and goes on after a stop', async () => {
  const routeId = duplicate.id;
  const list = await makeList(ada, 'Summer', [routeId]);
  await ada.call(reviewApi.create, { body: aReview({ routeId }) });
  await ada.call(checkInApi.create, { body: aCheckIn({ routeId }) });
  const checkIn = await ada.call(checkInApi.create, { body: aCheckIn({ routeId }) });

  mergeRoute(server.ctx, mara.id, routeId, kept.id);
  await ada.call(reviewApi.edit, { params: duplicate, body: { rating: 1 } });
  await ada.call(listItemApi.remove, { params: { id: list.id, routeId } });
  await sharePhoto(ada, { routeId, checkInId: checkIn.id });

  const steps = finishMerges(server.ctx);
  while (requireRoute(server.ctx, kept.id).checkinCount === 0)
    expect(steps.next().done).toBe(false);
  expect((await ada.call(meApi.get, {})).stats.completedCount).toBe(1);

  await mergingFeature.tidy?.(server.ctx, []);
  expect(await server.guest(routeApi.get, { params: kept })).toMatchObject({
    checkinCount: 2,
    avgRating: 1,
  });
  expect(await routesOn(ada, list)).toEqual([]);
});

it('leads old links to the route that stays, through a second merge too', async () => {
  const last = await addRoute({ name: 'Third name' });
  await useRoute(ada, duplicate);
  await merge();
  await merge(kept, last);

  const changed = await server.guest(routeApi.changed, { query: { since: last.updatedAt } });
  expect(changed.items).toContainEqual(
    expect.objectContaining({ id: duplicate.id, retired: true, mergedInto: last.id }),
  );

  const gallery = await server.guest(photoApi.gallery, { params: duplicate, query: {} });
  const page = await server.app.inject(`/route/${duplicate.id}`);

  expect(await server.guest(routeApi.get, { params: duplicate })).toMatchObject({ id: last.id });
  expect(gallery.items).toHaveLength(1);
  expect(page.body).toContain(`cengia://route/${last.id}`);
});

it("passes on the duplicate's name, closure and track, and logs the merge once", async () => {
  const closure = { reason: 'Test works', checkedOn: '2020-07-01' };
  const segments = [
    [0, 0.005].map((step) => ({ lat: kept.lat + step, lng: kept.lng, heightM: null })),
  ];

  await mara.call(routeApi.edit, { params: duplicate, body: { closure } });
  attachTrack(server.ctx, {
    routeId: duplicate.id,
    source: 'gpx',
    track: { segments, creditsOsm: false },
  });
  await merge();

  expect(await merge()).toMatchObject({
    altNames: ['Teststeig'],
    closure,
    gpxUrl: expect.stringContaining(kept.id),
  });
  expect((await mara.call(editLogApi.list, { params: kept, query: {} })).items).toMatchObject([
    { kind: 'merge', editor: { id: mara.id }, duplicate: { name: 'Teststeig' } },
    { kind: 'added' },
  ]);
});

it('refuses a merge in a circle, and any change to the duplicate', async () => {
  await expect(merge(kept, kept)).rejects.toMatchObject({ code: 'merge_target' });
  await merge();

  await expect(merge(kept, duplicate)).rejects.toMatchObject({ code: 'merge_target' });
  await expect(merge(duplicate, await addRoute({}))).rejects.toMatchObject({
    code: 'route_merged',
  });
  await expect(
    mara.call(routeApi.edit, { params: duplicate, body: { retired: false } }),
  ).rejects.toMatchObject({ code: 'route_merged' });
});
