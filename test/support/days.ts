import { bundledRoutes } from '@cengia/core/catalogue';
import { readClockTime } from '@cengia/core/daylight';
import { type Plan, type Timetable, timetableOf, USUAL_PLAN } from '@cengia/core/plan';
import { NOTHING_RECORDED, type Route } from '@cengia/core/routes';

/** At the made-up routes, the sun is up from 05:36 to 21:01, and in autumn from 07:31 to 18:25. */
export const SUMMER = '2027-07-17';
export const AUTUMN = '2027-10-16';

export function at(time: string): number {
  return Number(readClockTime(time));
}

/** An hour to the cable, two on it and an hour and a half back to the same car park. */
export function madeUpRoute(id: string, facts: Partial<Route> = {}): Route {
  return {
    ...(bundledRoutes[0] as Route),
    ...NOTHING_RECORDED,
    id,
    country: 'IT',
    lat: 46.5,
    lng: 11.8,
    dayFrom: { kind: 'road', name: 'Pass', altM: 1000 },
    wayDown: { how: ['path'], via: [], trails: [] },
    approachMin: 60,
    durationMin: 120,
    descentMin: 90,
    ...facts,
  };
}

export function plannedOn(date: string, routes: Route[], plan: Partial<Plan> = {}): Timetable {
  const day = { routeIds: routes.map(({ id }) => id), date, plan: { ...USUAL_PLAN, ...plan } };

  return timetableOf(day, new Map(routes.map((route) => [route.id, route]))) as Timetable;
}
