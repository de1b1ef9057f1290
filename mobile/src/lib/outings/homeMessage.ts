import { DAY_MIN, writeClockTime } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import { waypointsOf } from '@cengia/core/guide';
import type { Timetable } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import type { TFunction } from 'i18next';

import type { Format } from '@/src/lib/i18n/format';

import type { Telling } from './forms';

function joined(separator: string, parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(separator);
}

function routeLines(t: TFunction, format: Format, route: Route): string[] {
  const { name, difficulty: grade, massif, municipality, region, country } = route;
  const area = joined(', ', [massif, municipality, `${region} (${country})`]);
  const spot = route.startKnown ? 'cableStart' : 'roughSpot';

  return [
    t('tellSomeone.message.route', { name, grade, area }),
    t(`tellSomeone.message.${spot}`, { position: format.coordinates(route) }),
  ];
}

/** No surer than the guide is. Its car park says nothing of a day from another hut. */
function carParkLine(t: TFunction, format: Format, { routes, from }: Timetable): string {
  const carPark = waypointsOf(routes[0]).find(
    ({ kind }) => kind === 'parking' || kind === 'nearest_parking',
  );
  if (!carPark || !from.isGuides) return t('tellSomeone.message.noCarPark');

  const place = joined(', ', [carPark.name, format.coordinates(carPark)]);
  const sureness = carPark.kind === 'parking' ? 'carPark' : 'nearestCarPark';

  return t(`tellSomeone.message.${sureness}`, { place });
}

/** Plain text that needs no app and no link: all that someone at home would have to tell 112. */
export function homeMessage(
  t: TFunction,
  format: Format,
  timetable: Timetable,
  { back, alarm, party, extra }: Telling,
): string {
  const { routes, alsoTakes, date, start, from, to } = timetable;

  const moment = (time: number): { time: string; day: string } => ({
    time: writeClockTime(time),
    day: format.day(shiftDay(date, Math.floor(time / DAY_MIN)), 'withWeekday'),
  });

  const setOff = joined(', ', [start !== null && writeClockTime(start), from.name]);

  const facts = [
    t('tellSomeone.message.title', moment(0)),
    ...routes.flatMap((route) => routeLines(t, format, route)),
    ...alsoTakes.map(({ name }) => t('tellSomeone.message.alsoTakes', { name })),
    carParkLine(t, format, timetable),
    setOff && t('tellSomeone.message.setOff', { when: setOff }),
    to.name !== from.name && to.name && t('tellSomeone.message.endsAt', { place: to.name }),
    t('tellSomeone.message.party', { party }),
    extra,
  ];

  return joined('\n\n', [
    joined('\n', facts),
    t(`tellSomeone.message.${to.kind === 'hut' ? 'atHut' : 'back'}`, moment(back)),
    t('tellSomeone.message.alarm', moment(alarm)),
    t('tellSomeone.message.onlyYou'),
  ]);
}
