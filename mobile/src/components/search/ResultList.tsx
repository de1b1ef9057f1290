import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import type { Found } from '@/src/hooks/search/useFoundRoutes';
import { backToMap, searchOf, useFinder } from '@/src/store/finder';

import { FoundRoutes } from './FoundRoutes';
import { reasonText, ResultRow } from './ResultRow';
import { ResultsHeader } from './ResultsHeader';
import { NoMatch } from './Shortfall';
import { ViewButton } from './ViewButton';

/** By here, the header's switch to the map has scrolled away. */
const PAST_THE_HEADER = 240;

export function ResultList({ found }: { found: Found }): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  const search = useFinder(searchOf);
  const hasMap = useFinder(({ mapTrouble }) => mapTrouble === null);
  const [isFarDown, setFarDown] = useState(false);

  const { lookup, from } = found;
  const words = lookup && !lookup.meant ? lookup.routes.words : [];

  return (
    <>
      <FoundRoutes
        routes={found.routes}
        search={found.sought + search}
        rowFor={(route) => (
          <ResultRow
            route={route}
            timesClimbed={timesClimbed.get(route.id)}
            from={from}
            reason={reasonText(t, route, words)}
          />
        )}
        header={<ResultsHeader found={found} />}
        empty={<NoMatch found={found} />}
        onScrolledTo={(offset) => setFarDown(offset > PAST_THE_HEADER)}
      />
      {isFarDown && hasMap && (
        <ViewButton
          icon={MapIcon}
          label={t('search.view.map')}
          spokenLabel={t('search.showMap')}
          bottom={16}
          onPress={backToMap}
        />
      )}
    </>
  );
}
