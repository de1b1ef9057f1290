import { correctionApi } from '@cengia/core/corrections';

import { CROWD, MODERATOR, nth, SEASONED } from './cast';
import { DEMO_ROUTES } from './routes';
import { demoId, type Stage } from './stage';

const { tower, ledges, gorge } = DEMO_ROUTES;

/** Two suggestions that wait for a moderator, and one of the seasoned member's that was accepted. */
export async function addCorrections(stage: Stage): Promise<void> {
  const suggestions = [
    {
      by: SEASONED,
      routeId: gorge.id,
      changes: { trails: [...gorge.trails, 'D4'] },
      note: 'Demo note: trail D4 leads there too.',
    },
    {
      by: nth(CROWD, 2),
      routeId: tower.id,
      changes: { durationMin: 210, dayMin: 360, hut: 'New Demo hut' },
      note: 'Demo note: all this is on the new signpost at Demo pass.',
    },
    {
      by: nth(CROWD, 5),
      routeId: ledges.id,
      changes: { closure: { reason: 'Demo cable repairs', checkedOn: stage.daysAgo(2) } },
      note: 'Demo note: there is a notice at Demo top station.',
    },
  ];

  for (const { by, ...suggestion } of suggestions) {
    await stage.call({ by, on: stage.daysAgo(2) }, correctionApi.create, {
      body: { id: demoId('correction', suggestion.routeId), ...suggestion },
    });
  }

  await stage.call({ by: MODERATOR, on: stage.today }, correctionApi.decide, {
    params: { id: demoId('correction', gorge.id) },
    body: { status: 'accepted' },
  });
}
