import type { FilteredRoutes } from '@cengia/core/search';
import type { ReactNode } from 'react';

import { useTimesClimbed } from '../../hooks/useLogbook';
import { useKnownPosition } from '../../hooks/usePosition';
import { searchOf, useFinder } from '../../store/finder';
import { MapTroubleBanner } from '../map/MapTroubleBanner';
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
