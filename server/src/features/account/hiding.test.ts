import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { correctionApi } from '@cengia/core/corrections';
import { groupApi } from '@cengia/core/groups';
import { listApi } from '@cengia/core/lists';
import { moderationApi } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import { profileApi } from '@cengia/core/profiles';
import { rankingApi } from '@cengia/core/rankings';
import { reviewApi } from '@cengia/core/reviews';
import { routeApi } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, expect, it } from 'vitest';

import { expectTotalsToEqualRecount } from '../../../../test/simulation/recount';
import { aCorrection } from '../../../../test/support/corrections';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip, reportBy } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { inSteps } from '../../db/transaction';
import { features } from '..';
import { closeAccount, eraseAccount } from './deletion';
import { purgeDeleted } from './purge';
import { reinstate, suspend } from './suspension';

const ofRoute = { params: TRIDENTINA, query: {} };

let server: TestServer;
let ada: TestMember;
let moderator: TestMember;
let places: Record<string, () => Promise<unknown>>;

beforeEach(async () => {
  server = await serverForTest();
  [ada, moderator] = [server.member('Ada'), server.member('Moderator', 'moderator')];

  const group = await joinGroup(ada, await startGroup(moderator));
  const list = await ada.call(listApi.create, { body: { id: randomUUID(), name: 'Mine' } });
  const tip = await ada.call(tipApi.create, { body: aTip() });
  const photo = await sharePhoto(ada);

  await ada.call(listApi.edit, { params: list, body: { shared: true } });
  await ada.call(checkInApi.create, { body: aCheckIn({ rating: 1, conditions: ['rockfall'] }) });
  await ada.call(reviewApi.create, { body: aReview({ rating: 1 }) });
  await ada.call(correctionApi.create, { body: aCorrection() });
  await reportBy([moderator], { targetType: 'tip', targetId: tip.id });
  await photosProcessed(server);

  const { guest } = server;

  places = {
    conditions: () => guest(conditionApi.ofRoute, ofRoute),
    reviews: () => guest(reviewApi.ofRoute, ofRoute),
    tips: () => guest(tipApi.ofRoute, ofRoute),
    gallery: () => guest(photoApi.gallery, ofRoute),
    file: () => guest(photoApi.file, { params: photo, query: {} }).then(() => ada.id),
    photos: () => guest(photoApi.ofMember, { params: ada, query: {} }),
    activity: () =>
      guest(profileApi.activity, { params: ada, query: {} }).then(({ items }) =>
        items.map(() => ada.id),
      ),
    ranking: () => guest(rankingApi.list, { query: { type: 'user', day: aCheckIn().date } }),
    list: () => guest(listApi.get, { params: list }),
    feed: () => moderator.call(groupApi.feed, { params: group, query: {} }),
    queue: () => moderator.call(moderationApi.queue, { query: {} }),
    corrections: () => moderator.call(correctionApi.waiting, { query: {} }),
  };
});

async function placesShowingAda(): Promise<string[]> {
  const shown = Object.entries(places).map(async ([name, read]) => {
    return JSON.stringify(await read().catch(() => null)).includes(ada.id) ? name : [];
  });

  return (await Promise.all(shown)).flat();
}

async function routeStanding(): Promise<object> {
  const { avgRating } = await server.guest(routeApi.get, ofRoute);
  const { items } = await server.guest(rankingApi.list, { query: { day: aCheckIn().date } });

  return { avgRating, scores: items.map(({ score }) => score) };
}

it('takes a suspended member out of posts, rankings and queues, until they are let back', async () => {
  await inSteps(server.ctx.db, suspend(server.ctx, ada.id));

  expect(await placesShowingAda()).toEqual([]);
  expect(await routeStanding()).toEqual({ avgRating: null, scores: [] });

  await inSteps(server.ctx.db, reinstate(server.ctx, ada.id));

  expect(await placesShowingAda()).toEqual(Object.keys(places));
  expect(await routeStanding()).toEqual({ avgRating: 1, scores: [1] });
  expectTotalsToEqualRecount(server.ctx);
});

it('shows a post again once all who reported it are suspended', async () => {
  const gang = ['Ada', 'Bea', 'Cleo'].map((name) => server.member(name));
  const { id } = await moderator.call(tipApi.create, { body: aTip() });
  await reportBy(gang, { targetType: 'tip', targetId: id });

  for (const member of gang) await inSteps(server.ctx.db, suspend(server.ctx, member.id));

  expect(await places.queue()).toMatchObject({ items: [] });
  expect(await places.tips()).toMatchObject({ items: [{ id }] });
});

it('hides a deleted member before anything is erased', async () => {
  closeAccount(server.ctx, features, ada.id);

  expect(await placesShowingAda()).toEqual([]);
});

it('finishes an erasure that was cut short, whatever the order of the features', async () => {
  closeAccount(server.ctx, features, ada.id);
  eraseAccount(server.ctx, features, ada.id).next();
  expect(await routeStanding()).toEqual({ avgRating: 1, scores: [1] });

  await purgeDeleted(server.ctx, [...features].reverse());

  expect(await routeStanding()).toEqual({ avgRating: null, scores: [] });
  expect(await server.guest(routeApi.get, ofRoute)).toMatchObject({ checkinCount: 0 });
  expectTotalsToEqualRecount(server.ctx);
});
