import type { Page } from '@cengia/core/api';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { groupApi } from '@cengia/core/groups';
import { photoApi } from '@cengia/core/photos';
import { profileApi } from '@cengia/core/profiles';
import { rankingApi } from '@cengia/core/rankings';
import { reviewApi } from '@cengia/core/reviews';
import { routeApi } from '@cengia/core/routes';
import { tipApi } from '@cengia/core/tips';
import { expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { startGroup } from '../../../../test/support/groups';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import { checkInRecords } from '../checkins/records';

// Past midnight in Rome, where a day by another clock would narrow the time down too.
const NOW = '2040-07-08T22:34:56.789Z';
const date = '2040-07-09';

it('tells others the day of what a member did, and nowhere its time', async () => {
  const server = await serverForTest();
  server.setTime(NOW);

  const ada = server.member('Ada');
  const own = await ada.call(checkInApi.create, { body: aCheckIn({ date, rating: 5 }) });
  await ada.call(conditionApi.create, { body: aConditionReport({ date }) });
  await ada.call(reviewApi.create, { body: aReview() });
  await ada.call(reviewApi.create, { body: aReview({ rating: 1 }) });
  await ada.call(tipApi.create, { body: aTip() });
  await sharePhoto(ada);
  await photosProcessed(server);

  // Enough for a second page, and so for a cursor.
  for (let count = 0; count <= 50; count++) {
    for (const { id: userId } of [ada, server.member(`Climber ${count}`)]) {
      const climb = aCheckIn({ date, conditions: ['rockfall'] });
      checkInRecords.insert(server.ctx, { ...climb, userId, createdAt: NOW });
    }
  }

  const ofRoute = [
    routeApi.get,
    conditionApi.ofRoute,
    photoApi.gallery,
    reviewApi.ofRoute,
    tipApi.ofRoute,
  ];
  const ofMember = [profileApi.get, profileApi.activity, photoApi.ofMember];

  const replies: Partial<Page<unknown>>[] = await Promise.all([
    ...ofRoute.map((endpoint) => server.guest(endpoint, { params: TRIDENTINA, query: {} })),
    ...ofMember.map((endpoint) => server.guest(endpoint, { params: ada, query: {} })),
    server.guest(rankingApi.list, { query: { type: 'user' } }),
    ada.call(groupApi.feed, { params: await startGroup(ada), query: {} }),
  ]);
  const cursors = replies.flatMap(({ next }) =>
    next ? String(Buffer.from(next, 'base64url')) : [],
  );

  expect(own.createdAt).toBe(NOW);
  expect(replies.at(-1)?.items?.[0]).toMatchObject({ createdAt: `${date}T00:00:00.000Z` });
  expect(cursors).toHaveLength(4);
  expect(JSON.stringify([replies, cursors])).not.toContain('22:34');
});
