import { moderationApi } from '@cengia/core/moderation';
import type { Photo } from '@cengia/core/photos';
import { reportApi, type ReportReason, type TargetKey } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { CROWD, MODERATOR, nth, SEASONED } from './cast';
import { DEMO_ROUTES } from './routes';
import { type Actor, demoId, type Stage } from './stage';

const { tower, ledges, gorge } = DEMO_ROUTES;

/**
 * Leaves a review, a tip and a photo in the moderators' queue. Three reports hide the tip, and a
 * moderator has hidden another.
 */
export async function addReports(stage: Stage, photos: Photo[]): Promise<void> {
  async function report(target: TargetKey, reason: ReportReason, members: Actor[]): Promise<void> {
    for (const by of members) {
      const body = { ...target, reason, id: demoId('report', target.targetId, by.name) };

      await stage.call({ by, on: stage.today }, reportApi.create, { body });
    }
  }

  const posting = { by: nth(CROWD, 11), on: stage.daysAgo(2) };

  const tip = await stage.call(posting, tipApi.create, {
    body: {
      id: demoId('reported tip'),
      routeId: tower.id,
      text: 'Demo spam: buy Demo helmets, two for the price of three!',
    },
  });
  await report({ targetType: 'tip', targetId: tip.id }, 'spam', CROWD.slice(0, 3));

  const { id: targetId } = await stage.call(posting, tipApi.create, {
    body: {
      id: demoId('hidden tip'),
      routeId: ledges.id,
      text: 'Demo nonsense: no helmet needed.',
    },
  });
  await report({ targetType: 'tip', targetId }, 'dangerous', CROWD.slice(0, 2));
  await stage.call({ by: MODERATOR, on: stage.today }, moderationApi.decide, {
    body: { targetType: 'tip', targetId, action: 'hide' },
  });

  const review = await stage.call(posting, reviewApi.create, {
    body: {
      id: demoId('reported review'),
      routeId: gorge.id,
      rating: 2,
      text: 'Demo review. The pizza in Demo village was cold.',
    },
  });
  await report({ targetType: 'review', targetId: review.id }, 'off_topic', CROWD.slice(3, 5));

  for (const { id } of photos.filter(({ routeId }) => routeId === ledges.id).slice(-1)) {
    await report({ targetType: 'photo', targetId: id }, 'off_topic', [SEASONED]);
  }
}
