import { DAY_MIN, writeClockTime } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import { waypointsOf } from '@cengia/core/guide';
import type { Timetable } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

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

function momentOf(
  format: Format,
  { date }: Timetable,
  time: number,
): Record<'time' | 'day', string> {
  const day = shiftDay(date, Math.floor(time / DAY_MIN));

  return { time: writeClockTime(time), day: format.day(day, 'spelledOut') };
}

/** The part of the message that comes from the plan alone. */
export function whereaboutsText(t: TFunction, format: Format, timetable: Timetable): string {
  const { routes, alsoTakes, start, from, to } = timetable;
  const setOff = joined(', ', [start !== null && writeClockTime(start), from.name]);

  return joined('\n', [
    t('tellSomeone.message.title', momentOf(format, timetable, 0)),
    ...routes.flatMap((route) => routeLines(t, format, route)),
    ...alsoTakes.map(({ name }) => t('tellSomeone.message.alsoTakes', { name })),
    carParkLine(t, format, timetable),
    setOff && t('tellSomeone.message.setOff', { when: setOff }),
    to.name !== from.name && to.name && t('tellSomeone.message.endsAt', { place: to.name }),
  ]);
}

/** Plain text that needs no app and no link: all that someone at home would have to tell 112. */
export function homeMessage(
  t: TFunction,
  format: Format,
  timetable: Timetable,
  { back, alarm, party, extra }: Telling,
): string {
  const goal = timetable.to.kind === 'hut' ? 'atHut' : 'back';
  const people = t('tellSomeone.message.party', { party });

  return joined('\n\n', [
    joined('\n', [whereaboutsText(t, format, timetable), people, extra]),
    t(`tellSomeone.message.${goal}`, momentOf(format, timetable, back)),
    t('tellSomeone.message.alarm', momentOf(format, timetable, alarm)),
    t('tellSomeone.message.onlyYou'),
  ]);
}
