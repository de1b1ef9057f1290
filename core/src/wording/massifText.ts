import type { TFunction } from 'i18next';

import { topOf } from '../guide';
import type { RouteFacts } from '../routes';
import type { Format } from './format';

interface MassifFigure {
  label: string;
  value: string;
  unit?: string;
}

/** The hours of the shortest and the longest day that is known, each rounded up. */
function hoursText(format: Format, routes: RouteFacts[]): string | null {
  const days = routes
    .flatMap(({ dayMin, estimated }) => (dayMin === null ? [] : { dayMin, estimated }))
    .sort((a, b) => a.dayMin - b.dayMin);
  if (days.length === 0) return null;

  const ends = [...days.slice(0, 1), ...days.slice(-1)];
  const hours = new Set(ends.map(({ dayMin }) => Math.ceil(dayMin / 60)));
  const isEstimate = ends.some(({ estimated }) => estimated.includes('dayMin'));

  return format.marked([...hours].join('–'), isEstimate);
}

/** How many routes a massif has, how long their days are, and how high they lead. */
export function massifFigures(t: TFunction, format: Format, routes: RouteFacts[]): MassifFigure[] {
  const figures: MassifFigure[] = [
    { label: t('massif.routes'), value: format.number(routes.length) },
  ];
  const hours = hoursText(format, routes);
  const topM = Math.max(...routes.map((route) => topOf(route)?.altM ?? 0));

  if (hours) figures.push({ label: t('massif.days'), value: hours, unit: 'h' });
  if (topM > 0) figures.push({ label: t('massif.upTo'), value: format.number(topM), unit: 'm' });

  return figures;
}

/** The regions that some routes lie in, from the one that has most of them. */
export function regionsText(routes: RouteFacts[]): string {
  const regions = routes.map(({ region }) => region);
  const countOf = (region: string): number => regions.filter((each) => each === region).length;

  return [...new Set(regions)].sort((a, b) => countOf(b) - countOf(a)).join(', ');
}
