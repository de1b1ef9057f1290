import type { Route } from '@cengia/core/routes';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/src/hooks/runtime/useServices';
import { boundsAround, ITALY } from '@/src/lib/map/framing';
import type { Bounds } from '@/src/lib/services/map';
import { type RouteChoice, useFinder } from '@/src/store/finder';

/**
 * Counts the tries at loading the map, to serve as its key. The first waits until the tab is in
 * front, and a map that failed gets another when the signal returns.
 */
export function useMapAttempt(): number {
  const { connection } = useServices();
  const inFront = useIsFocused();
  const failed = useFinder(({ mapTrouble }) => mapTrouble === 'offline');
  const [attempt, setAttempt] = useState(0);

  if (inFront && attempt === 0) setAttempt(1);

  useEffect(() => {
    if (!failed) return;

    return connection.subscribe(() => {
      if (connection.isOnline()) setAttempt((count) => count + 1);
    });
  }, [connection, failed]);

  return attempt;
}

/** In degrees. A lone route is shown with its valley. */
const LEAST_REACH = 0.08;

/** What the map is to show, and what was asked for. */
export interface MapSubject {
  routes: Route[];
  only: RouteChoice | null;
  seeksPlace: boolean;
}

/** It stands still while the list is open, so that typing there never redraws the map. */
export function useMapSubject(routes: Route[]): MapSubject {
  const { view, only, query, filters } = useFinder();
  const latest = { routes, only, seeksPlace: query !== '' || filters.regions.length > 0 };
  const [subject, setSubject] = useState(latest);

  const isSame = shallow(subject.routes, routes) && shallow({ ...subject, routes }, latest);
  if (view === 'map' && !isSame) setSubject(latest);

  return subject;
}

/**
 * What the map should frame. It follows a search for a name, a region or a list. Other filters
 * leave it where it is, since they ask what there is in the place already in view.
 */
export function useMapBounds(
  { routes, only, seeksPlace }: MapSubject,
  hidden: boolean,
): [Bounds, (bounds: Bounds) => void] {
  // A map that is out of sight may have no size to fit anything into.
  const inSight = useIsFocused() && !hidden;

  const found =
    (only || seeksPlace) && routes.length > 0 ? boundsAround(routes, LEAST_REACH) : null;

  // Compared by value, so that a sync or a new order does not undo the member's own panning.
  const corners = String(found);
  const [followed, setFollowed] = useState({ corners, only });
  const [bounds, setBounds] = useState(found ?? ITALY);

  if (inSight && (followed.corners !== corners || followed.only !== only)) {
    setFollowed({ corners, only });
    if (found) setBounds(found);
  }

  return [bounds, setBounds];
}
