import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

import { RecentConditions } from '../conditions/RecentConditions';
import { DaylightCard } from '../daylight/DaylightCard';
import { RoutePackCard } from '../packs/RoutePackCard';
import { TrackCard } from '../tracks/TrackCard';

/** What to know, and to have on the phone, before setting off. */
export function RoutePlan({ route }: { route: Route }): ReactNode {
  return (
    <>
      <RecentConditions route={route} />
      <TrackCard route={route} />
      <DaylightCard route={route} />
      <RoutePackCard route={route} />
    </>
  );
}
