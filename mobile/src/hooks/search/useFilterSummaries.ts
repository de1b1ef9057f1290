import type { Range, RangeFigure, RouteFilters } from '@cengia/core/search';
import type { Format } from '@cengia/core/wording';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { useFinder } from '@/src/store/finder';

import { useFinderDay } from './useClimber';

export type FilterName = keyof RouteFilters;

interface FilterSummary {
  name: FilterName;
  /** What it is set to, such as "Gain ≤ 800 m". Null while it is not set. */
  setTo: string | null;
}

export function describeRange(figure: RangeFigure, range: Range, format: Format): string | null {
  const { min, max } = range;

  function write(value: number): string {
    if (figure === 'gainM' || figure === 'altMaxM') return format.metres(value);

    return value % 60 === 0 ? `${value / 60}\u00A0h` : format.minutes(value);
  }

  if (max === null) return min === null ? null : `≥ ${write(min)}`;

  return min === null ? `≤ ${write(max)}` : `${format.number(min)}–${write(max)}`;
}

function firstAndCount([first, ...others]: readonly string[]): string | null {
  return others.length > 0 ? `${first} +${others.length}` : (first ?? null);
}

/** The filters on offer. A guest has no climbs to filter by. */
export function useFilterSummaries(): FilterSummary[] {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const filters = useFinder((finder) => finder.filters);
  const day = useFinderDay();

  const { grades, regions, features, light, byLift, inSeason, notClosed, climbed } = filters;

  function rangeOf(name: RangeFigure, label: string): FilterSummary {
    const range = describeRange(name, filters[name], format);

    return { name, setTo: range && `${label} ${range}` };
  }

  const onTheDay = (text: string): string => `${text} · ${format.day(day, 'withWeekday')}`;
  const gradeNames = grades.map((grade) => `K${grade}`).sort();
  const lift = byLift === null ? null : t(byLift ? 'dayFilters.byLift' : 'dayFilters.noLift');
  const climbs = climbed === null ? null : t(climbed ? 'search.climbed' : 'search.notClimbed');

  const summaries: FilterSummary[] = [
    { name: 'grades', setTo: gradeNames.join(' ') || null },
    rangeOf('dayMin', t('dayFilters.day')),
    { name: 'light', setTo: light && onTheDay(t(`dayFilters.${light.wanted}.${light.part}`)) },
    { name: 'byLift', setTo: lift },
    rangeOf('approachMin', t('search.filter.approachMin')),
    { name: 'inSeason', setTo: inSeason ? onTheDay(t('search.filter.inSeason')) : null },
    { name: 'notClosed', setTo: notClosed ? onTheDay(t('search.filter.notClosed')) : null },
    { name: 'regions', setTo: firstAndCount(regions) },
    { name: 'features', setTo: firstAndCount(features.map((one) => t(`route.feature.${one}`))) },
    rangeOf('gainM', t('route.gain')),
    rangeOf('altMaxM', t('route.top')),
  ];

  return account || climbs ? [...summaries, { name: 'climbed', setTo: climbs }] : summaries;
}
