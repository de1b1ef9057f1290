import { checkInApi } from '@cengia/core/checkins';
import type { Condition } from '@cengia/core/conditions';
import { shiftDay } from '@cengia/core/days';
import { PERIODS } from '@cengia/core/rankings';
import { periodOf } from '@cengia/server/features/scores/periods';

import { CROWD, isMadeUp, nth, POPULAR, realRoutes, SEASONED } from './cast';
import { type Actor, demoId, type Stage } from './stage';
import { NOTES } from './words';

const DAY_MS = 86_400_000;
const SUMMER_DAYS = [
  '05-24',
  '06-14',
  '06-28',
  '07-12',
  '07-26',
  '08-03',
  '08-05',
  '08-23',
  '09-13',
];
const RATINGS = [5, 4, 5, 4, 3, 5, null];
const CONDITIONS: Condition[][] = [['dry'], [], ['dry', 'crowded'], [], ['wet_rock']];

export interface Outing {
  id: string;
  by: Actor;
  on: string;
  routeId: string;
}

type Plan = Omit<Outing, 'id'>;

/** The last five summers that are over, each harder than the one before. */
function fiveSeasons(today: string): Plan[] {
  const lastSummer = Number(today.slice(0, 4)) - (today.slice(5) < '09-14' ? 1 : 0);
  const hardest = realRoutes(5, 6);
  const seasons = [
    realRoutes(1, 2),
    realRoutes(3),
    realRoutes(4),
    [...realRoutes(4).slice(-5), ...hardest],
    [...realRoutes(3).slice(-3), ...hardest.slice(4)],
  ];

  return seasons.flatMap((routes, season) =>
    SUMMER_DAYS.map((day, index) => ({
      by: SEASONED,
      on: `${lastSummer - 4 + season}-${day}`,
      routeId: nth(routes, index).id,
    })),
  );
}

/** The days so far of this week and month, and all of the week and the month before. */
function rankedPeriods(today: string): string[][] {
  return PERIODS.flatMap((period) => {
    const lastDays = [today, shiftDay(periodOf(period, today).firstDay, -1)];

    return lastDays.map((lastDay) => {
      const elapsed = Date.parse(lastDay) - Date.parse(periodOf(period, lastDay).firstDay);

      return Array.from({ length: elapsed / DAY_MS + 1 }, (_, back) => shiftDay(lastDay, -back));
    });
  });
}

/** Everyone climbs in each ranked period, some more than others. */
function recentClimbs(today: string): Plan[] {
  return rankedPeriods(today).flatMap((days, period) =>
    [SEASONED, ...CROWD].flatMap((by, member) => {
      const length = nth([2, 4, 1, 3, 1, 2, 1], member + period * 3);
      const firstChoice = nth([0, 0, 1, 0, 2, 4, 1, 6], member + period);

      return Array.from({ length }, (_, climb) => ({
        by,
        on: nth(days, member * 5 + climb * 3),
        routeId: nth(POPULAR, firstChoice + climb * (1 + (member % 2))),
      }));
    }),
  );
}

/** Logs every climb, oldest first, so that badges come on the days that earned them. */
export async function addClimbs(stage: Stage): Promise<Outing[]> {
  const plans = [...recentClimbs(stage.today), ...fiveSeasons(stage.today).reverse()];
  const outings = plans.map((plan, index) => ({ ...plan, id: demoId('climb', index) }));

  for (const [index, outing] of [...outings.entries()].sort(([, a], [, b]) =>
    a.on.localeCompare(b.on),
  )) {
    const { id, by, on, routeId } = outing;

    await stage.call(outing, checkInApi.create, {
      body: {
        id,
        routeId,
        date: on,
        rating: nth(RATINGS, index),
        note: by === SEASONED && index % 2 === 0 ? nth(NOTES, index / 2) : null,
        conditions: isMadeUp(routeId) ? nth(CONDITIONS, index) : [],
      },
    });
  }

  return outings;
}
