import type { Range, RouteFilters } from '@cengia/core/search';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { Format } from '@/src/lib/i18n/format';
import { useFinder } from '@/src/store/finder';

export type FilterName = keyof RouteFilters;

interface FilterSummary {
  name: FilterName;
  /** What it is set to, such as "Gain ≤ 800 m". Null while it is not set. */
  setTo: string | null;
}

export function describeRange({ min, max }: Range, format: Format): string | null {
  if (max === null) return min === null ? null : `≥ ${format.metres(min)}`;

  return min === null ? `≤ ${format.metres(max)}` : `${format.number(min)}–${format.metres(max)}`;
}

function firstAndCount([first, ...others]: readonly string[]): string | null {
  return others.length > 0 ? `${first} +${others.length}` : (first ?? null);
}

/** The filters on offer. A guest has no climbs to filter by. */
export function useFilterSummaries(): FilterSummary[] {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const { grades, regions, features, gainM, altMaxM, climbed } = useFinder(
    ({ filters }) => filters,
  );

  const gain = describeRange(gainM, format);
  const top = describeRange(altMaxM, format);
  const climbs = climbed === null ? null : t(climbed ? 'search.climbed' : 'search.notClimbed');

  const summaries: FilterSummary[] = [
    {
      name: 'grades',
      setTo:
        grades
          .map((grade) => `K${grade}`)
          .sort()
          .join(' ') || null,
    },
    { name: 'regions', setTo: firstAndCount(regions) },
    { name: 'features', setTo: firstAndCount(features.map((one) => t(`route.feature.${one}`))) },
    { name: 'gainM', setTo: gain && `${t('route.gain')} ${gain}` },
    { name: 'altMaxM', setTo: top && `${t('route.top')} ${top}` },
  ];

  return account || climbs ? [...summaries, { name: 'climbed', setTo: climbs }] : summaries;
}
