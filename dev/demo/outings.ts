import { shiftDay } from '@cengia/core/days';
import { outingApi } from '@cengia/core/outings';

import { CROWD, nth, SEASONED } from './cast';
import { DEMO_ROUTES } from './routes';
import { demoId, type Stage } from './stage';

const SATURDAY = 6;

const ANSWERS = [
  { by: nth(CROWD, 0), answer: 'going', note: 'Demo note: I drive, two seats free.' },
  { by: nth(CROWD, 1), answer: 'going', note: 'Demo note: bringing a short rope.' },
  { by: nth(CROWD, 2), answer: 'maybe', note: null },
] as const;

const PACKED = ['helmet', 'harness', 'lanyard', 'gloves', 'first_aid'] as const;

const PLAN = { start: 8 * 60 };

/** The guide has no walking times for the Ledges, so the organiser fills them in. */
const WALKS = [
  { name: 'approach', routeId: DEMO_ROUTES.ledges.id, minutes: 45 },
  { name: 'back', routeId: DEMO_ROUTES.ledges.id, minutes: 75 },
] as const;

function nextSaturday(today: string): string {
  return shiftDay(today, SATURDAY - new Date(today).getUTCDay() || 7);
}

/** One that the seasoned member organises, and one that they have yet to answer. */
export async function addOutings(stage: Stage): Promise<void> {
  const on = stage.daysAgo(5);
  const date = nextSaturday(stage.today);
  const id = demoId('outing', 'Saturday');

  await stage.call({ by: SEASONED, on }, outingApi.create, {
    body: {
      id,
      date,
      routeIds: [DEMO_ROUTES.tower.id],
      plan: PLAN,
      groupId: demoId('group', 'Demo Rope Team'),
      meetAt: 7 * 60 + 15,
      meetingPlace: 'Demo bus station',
      places: 6,
    },
  });

  for (const { by, ...body } of ANSWERS) {
    await stage.call({ by, on }, outingApi.answer, { params: { id }, body });
  }

  for (const item of PACKED) {
    const tick = { params: { id, item }, body: { packed: true } };

    await stage.call({ by: SEASONED, on }, outingApi.tickKit, tick);
  }

  await stage.call({ by: nth(CROWD, 3), on }, outingApi.create, {
    body: {
      id: demoId('outing', 'Club day'),
      date: shiftDay(date, 22),
      routeIds: [DEMO_ROUTES.ledges.id],
      plan: { ...PLAN, stages: [...WALKS] },
      groupId: demoId('group', 'Demo Alpine Club'),
    },
  });
}
