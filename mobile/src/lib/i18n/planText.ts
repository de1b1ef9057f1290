import { writeClockTime } from '@cengia/core/daylight';
import type { Leg, Limit, Standing, Stop, Timetable } from '@cengia/core/plan';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

const NO_TIME = '–:–';

export function stopTimeText(format: Format, stop: Pick<Stop, 'time' | 'estimated'>): string {
  return stop.time === null ? NO_TIME : format.marked(writeClockTime(stop.time), stop.estimated);
}

interface Naming {
  label: string;
  /** Which car park, hut or route it is, where that tells something. */
  place?: string;
}

export function stopText(t: TFunction, day: Timetable, { name, route }: Stop): Naming {
  if (name === 'start' || name === 'exit') {
    return {
      label: t(`timetable.stop.${name}`),
      place: day.routes.length > 1 ? route.name : undefined,
    };
  }

  return { label: t(`timetable.${name}.${day[name].kind}`), place: day[name].name ?? undefined };
}

export function legText(t: TFunction, { routes, to }: Timetable, leg: Leg): Naming {
  const isWalkToHut = leg.name === 'back' && to.kind === 'hut';
  const label = t(`timetable.leg.${isWalkToHut ? 'toHut' : leg.name}`);
  if (routes.length === 1 || leg.name === 'back') return { label };

  return { label, place: routes.find(({ id }) => id === leg.routeId)?.name };
}

export function limitText(t: TFunction, format: Format, limit: Limit, standing: Standing): string {
  const { verdict, spareMin, estimated } = standing;

  return t(`timetable.limit.${limit.name}.${verdict}`, {
    time: writeClockTime(limit.at),
    until: stopTimeText(format, { time: limit.at - spareMin, estimated }),
    gap: format.timeOnRoute({ minutes: Math.abs(spareMin), estimated }),
  });
}
