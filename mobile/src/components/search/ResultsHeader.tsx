import Info from 'lucide-react-native/icons/info';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapTroubleBanner } from '@/src/components/map/MapTroubleBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Note } from '@/src/components/ui/Note';
import { Section } from '@/src/components/ui/Section';
import { Segments } from '@/src/components/ui/Segments';
import type { Found } from '@/src/hooks/search/useFoundRoutes';
import { useFinder } from '@/src/store/finder';

import { IdeaCards, ideasTitle } from './IdeaCards';
import { IdeaRule } from './IdeaRule';
import { PlaceOffers } from './PlaceOffers';
import { LeftOutNote } from './Shortfall';
import { SortButton } from './SortButton';

const VIEWS = ['list', 'map'] as const;

function ViewSwitch(): ReactNode {
  const { t } = useTranslation();
  const hasMap = useFinder(({ mapTrouble }) => mapTrouble !== 'unsupported');
  if (!hasMap) return null;

  return (
    <Segments
      sharesRow
      options={VIEWS}
      labelOf={(option) => t(`search.view.${option}`)}
      value="list"
      onChange={(view) => useFinder.setState({ view })}
    />
  );
}

/** Says where distances count from, or that the routes below are only guesses. */
function Explanation({ found: { lookup, sought, vicinity, order } }: { found: Found }): ReactNode {
  const { t } = useTranslation();

  if (lookup?.meant) {
    const { name, radiusKm } = lookup.meant.vicinity;

    return <Note icon={Info} text={t('places.instead', { place: name, km: radiusKm })} />;
  }

  if (lookup?.routes.guessed) {
    return (
      <Banner
        icon={SpellCheck}
        title={t('search.noExactMatch', { words: sought })}
        message={t('search.guesses')}
      />
    );
  }

  if (!vicinity && order !== 'distance') return null;

  const place = vicinity?.name;

  return <Note icon={Info} text={place ? t('places.airFrom', { place }) : t('places.airFromMe')} />;
}

/** What stands above the rows: places or ideas, the count and order, and why these are the routes. */
export function ResultsHeader({ found }: { found: Found }): ReactNode {
  const { t } = useTranslation();
  const idea = useFinder((finder) => finder.idea);
  const isAsking = useFinder(({ only, query }) => only !== null || query !== '');

  const { routes, lookup, vicinity } = found;
  const isBrowsing = !lookup && !idea && !isAsking && routes.length > 0;

  return (
    <>
      <MapTroubleBanner />
      {lookup && <PlaceOffers lookup={lookup} />}
      {idea && <IdeaRule name={idea.name} />}
      {isBrowsing && (
        <Section title={ideasTitle(t, vicinity)}>
          <View className="-mx-4">
            <IdeaCards routes={routes} reachesOut={vicinity !== null} />
          </View>
        </Section>
      )}

      <View className="flex-row flex-wrap items-center gap-x-2">
        <SortButton count={routes.length} order={found.order} fromPlace={vicinity !== null} />
        <ViewSwitch />
      </View>

      {routes.length > 0 && <Explanation found={found} />}
      <LeftOutNote count={found.notRecorded} />
    </>
  );
}
