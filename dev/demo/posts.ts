import { conditionApi } from '@cengia/core/conditions';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { CROWD, nth, POPULAR, SEASONED } from './cast';
import type { Outing } from './climbs';
import { DEMO_ROUTES } from './routes';
import { demoId, type Stage } from './stage';
import { REVIEWS, TIPS } from './words';

const { tower, ledges, gorge } = DEMO_ROUTES;

const MADE_UP_TIPS = [
  { routeId: tower.id, text: 'Demo tip: the car park at Demo pass is full by eight.' },
  { routeId: tower.id, text: 'Demo tip: the last water is the fountain behind Demo hut.' },
  { routeId: ledges.id, text: 'Demo tip: the last Demo cable car goes down at five.' },
  { routeId: gorge.id, text: 'Demo tip: bring a pulley for the zip line at Demo waterfall.' },
];

async function addReviews(stage: Stage, outings: Outing[]): Promise<void> {
  for (const [place, routeId] of POPULAR.entries()) {
    const climbs = outings.filter((outing) => outing.routeId === routeId);
    const oneEach = [...new Map(climbs.map((outing) => [outing.by, outing])).values()];
    const count = Math.max(1, REVIEWS.length - place);

    for (const [index, outing] of oneEach.slice(0, count).entries()) {
      await stage.call(outing, reviewApi.create, {
        body: { id: demoId('review', outing.id), routeId, ...nth(REVIEWS, place + index) },
      });
    }
  }
}

async function addTips(stage: Stage): Promise<void> {
  const general = POPULAR.slice(0, 6).map((routeId, index) => ({
    routeId,
    text: nth(TIPS, index + 2),
  }));

  for (const [index, tip] of [...MADE_UP_TIPS, ...general].entries()) {
    const turn = { by: nth([SEASONED, ...CROWD], index), on: stage.daysAgo(1 + index * 3) };

    await stage.call(turn, tipApi.create, { body: { id: demoId('tip', index), ...tip } });
  }
}

/** Reviews, tips, and conditions from someone who turned back. */
export async function addPosts(stage: Stage, outings: Outing[]): Promise<void> {
  await addReviews(stage, outings);
  await addTips(stage);

  const on = stage.daysAgo(2);

  await stage.call({ by: nth(CROWD, 5), on }, conditionApi.create, {
    body: {
      id: demoId('turned back'),
      routeId: ledges.id,
      date: on,
      conditions: ['wet_rock', 'damaged_cable'],
    },
  });
}
