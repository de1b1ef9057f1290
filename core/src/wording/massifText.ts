import type { TFunction } from 'i18next';

import { topOf } from '../guide';
import type { RouteFacts } from '../routes';
import type { Format } from './format';

interface MassifFigure {
  label: string;
  value: string;
  unit?: string;
}

/** From the shortest day to the longest, of those that are known. */
function daysText(format: Format, routes: RouteFacts[]): string {
  const days = routes
    .flatMap(({ dayMin: minutes, estimated }) =>
      minutes === null ? [] : { minutes, estimated: estimated.includes('dayMin') },
    )
    .sort((a, b) => a.minutes - b.minutes)
    .map((day) => format.timeOnRoute(day));

  return [...new Set([days[0], days.at(-1)])].join('–');
}

/** How many routes a massif has, how long their days are, and how high they lead. */
export function massifFigures(t: TFunction, format: Format, routes: RouteFacts[]): MassifFigure[] {
  const figures: MassifFigure[] = [
    { label: t('massif.routes'), value: format.number(routes.length) },
  ];
  const days = daysText(format, routes);
  const topM = Math.max(...routes.map((route) => topOf(route)?.altM ?? 0));

  if (days) figures.push({ label: t('guide.day'), value: days });
  if (topM > 0) figures.push({ label: t('massif.upTo'), value: format.number(topM), unit: 'm' });

  return figures;
}

/** The regions that some routes lie in, from the one that has most of them. */
export function regionsText(routes: RouteFacts[]): string {
  const regions = routes.map(({ region }) => region);
  const countOf = (region: string): number => regions.filter((each) => each === region).length;

  return [...new Set(regions)].sort((a, b) => countOf(b) - countOf(a)).join(', ');
}
