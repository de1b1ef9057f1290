import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

import { RecentConditions } from '@/src/components/conditions/RecentConditions';
import { DaylightCard } from '@/src/components/daylight/DaylightCard';
import { RoutePackCard } from '@/src/components/packs/RoutePackCard';
import { TrackCard } from '@/src/components/tracks/TrackCard';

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
