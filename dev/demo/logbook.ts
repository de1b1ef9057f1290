import { checkInApi, NO_TIMES } from '@cengia/core/checkins';
import { ownClimbApi, ownRouteApi } from '@cengia/core/ownRoutes';

import { nth, SEASONED } from './cast';
import type { Outing } from './climbs';
import { demoId, type Stage } from './stage';

const PARTNERS = [['Luca'], [], ['Luca', 'Marta'], [], ['Marta']];
const TIMES = [
  { ...NO_TIMES, setOff: '07:05', atCable: '07:50', atExit: '10:40', back: '12:45' },
  null,
  { ...NO_TIMES, totalMin: 375 },
];

/** What only the seasoned member sees: times, partners, and an own route that waits for a moderator. */
export async function addPrivateDetails(stage: Stage, climbs: Outing[]): Promise<void> {
  const theirs = climbs.filter(({ by }) => by === SEASONED);

  for (const [index, climb] of theirs.slice(0, 20).entries()) {
    await stage.call(climb, checkInApi.edit, {
      params: { id: climb.id },
      body: { partners: nth(PARTNERS, index), times: nth(TIMES, index) },
    });
  }

  const moment = { by: SEASONED, on: stage.daysAgo(3) };
  const ownRouteId = demoId('ownRoute', 0);

  await stage.call(moment, ownRouteApi.create, {
    body: {
      id: ownRouteId,
      name: 'Demo ferrata by the sea',
      place: 'Demo island',
      difficulty: 3,
      gainM: 180,
      note: 'Demo note: it starts behind the lighthouse.',
      proposed: true,
    },
  });

  await stage.call(moment, ownClimbApi.create, {
    body: {
      id: demoId('ownClimb', 0),
      ownRouteId,
      date: stage.daysAgo(70),
      datePrecision: 'month',
    },
  });
}
