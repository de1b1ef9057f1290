import { nearestSpelling } from '@cengia/core/finder';
import { widerRadius } from '@cengia/core/places';
import { filterRoutes } from '@cengia/core/search';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Signpost } from '@/src/components/ui/Signpost';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useClimber } from '@/src/hooks/search/useClimber';
import type { Found } from '@/src/hooks/search/useFoundRoutes';
import { indexOf } from '@/src/hooks/search/useRouteSearch';
import { changeQuery, chooseVicinity, clearFinder, useFinder } from '@/src/store/finder';

function SpellingOffer({ sought }: { sought: string }): ReactNode {
  const { t } = useTranslation();
  const words = nearestSpelling(indexOf(useCatalogue().listed), sought);
  if (words === null) return null;

  return (
    <Button
      kind="main"
      label={t('search.didYouMean', { words })}
      onPress={() => changeQuery(words)}
    />
  );
}

function RadiusOffer({ found: { vicinity, candidates, lookup } }: { found: Found }): ReactNode {
  const { t } = useTranslation();
  const filters = useFinder((finder) => finder.filters);
  const climber = useClimber();

  const wider =
    vicinity && widerRadius(vicinity, filterRoutes(candidates, filters, climber).routes);
  if (!wider) return null;

  const widened = { ...vicinity, radiusKm: wider.radiusKm };

  // Words that only named the place give way to its chip. Any others are still sought.
  function widen(): void {
    if (lookup?.meant) chooseVicinity(widened);
    else useFinder.setState({ vicinity: widened });
  }

  const label = t('places.widen', { count: wider.count, km: wider.radiusKm });

  return <Button kind="main" label={label} onPress={widen} />;
}

/** Offers what would find something: another spelling, a wider radius, or no filters. */
export function NoMatch({ found }: { found: Found }): ReactNode {
  const { t } = useTranslation();
  const { lookup, sought } = found;
  const isUnknown = lookup?.routes.routes.length === 0 && lookup.places.length === 0;

  return (
    <Signpost icon={SearchX} title={t('search.noMatch')}>
      {isUnknown ? <SpellingOffer sought={sought} /> : <RadiusOffer found={found} />}
      <Button label={t('search.clearFilters')} onPress={clearFinder} />
    </Signpost>
  );
}

/** Owns up to the routes that a filter could not judge. */
export function LeftOutNote({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  return count > 0 && <Note icon={Info} text={t('search.notRecorded', { count })} />;
}
