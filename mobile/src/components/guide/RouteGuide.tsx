import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

import { RecentConditions } from '@/src/components/conditions/RecentConditions';
import { RoutePackCard } from '@/src/components/packs/RoutePackCard';

import { CloseBy } from './CloseBy';
import { DayCard } from './DayCard';
import { DirectionsCard } from './DirectionsCard';
import { MapCard } from './MapCard';
import { OtherFerratas } from './OtherFerratas';
import { SunCard } from './SunCard';

/** What to know, and to have on the phone, before setting off. */
export function RouteGuide({ route }: { route: Route }): ReactNode {
  return (
    <>
      <DayCard route={route} />
      <DirectionsCard route={route} />
      <OtherFerratas route={route} />
      <MapCard route={route} />
      <RoutePackCard route={route} />
      <SunCard route={route} />
      <RecentConditions route={route} />
      <CloseBy route={route} />
    </>
  );
}
