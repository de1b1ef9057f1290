import type { FilteredRoutes } from '@cengia/core/search';
import type { ReactNode } from 'react';

import { MapTroubleBanner } from '@/src/components/map/MapTroubleBanner';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { searchOf, useFinder } from '@/src/store/finder';

import { FoundRoutes } from './FoundRoutes';
import { ResultRow } from './ResultRow';
import { LeftOutNote, NoMatch } from './Shortfall';

export function ResultList({ found }: { found: FilteredRoutes }): ReactNode {
  const position = useKnownPosition();
  const timesClimbed = useTimesClimbed();
  const search = useFinder(searchOf);

  return (
    <FoundRoutes
      routes={found.routes}
      search={search}
      rowFor={(route) => (
        <ResultRow route={route} timesClimbed={timesClimbed.get(route.id)} position={position} />
      )}
      header={
        <>
          <MapTroubleBanner />
          <LeftOutNote count={found.notRecorded} />
        </>
      }
      empty={<NoMatch />}
    />
  );
}
