import type { Route } from '@cengia/core/routes';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { boundsAround, ITALY } from '../lib/map/framing';
import type { Bounds } from '../lib/services/map';
import { useFinder } from '../store/finder';
import { useServices } from './useServices';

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

/**
 * What the map should frame. It follows a search for a name, a region or a list. Other filters
 * leave it where it is, since they ask what there is in the place already in view.
 */
export function useMapBounds(routes: Route[], hidden: boolean): [Bounds, (bounds: Bounds) => void] {
  // A map that is out of sight may have no size to fit anything into.
  const inSight = useIsFocused() && !hidden;
  const only = useFinder((finder) => finder.only);
  const seeksPlace = useFinder(({ query, filters }) => query !== '' || filters.regions.length > 0);

  const found = useMemo(
    () => ((only || seeksPlace) && routes.length > 0 ? boundsAround(routes, LEAST_REACH) : null),
    [only, seeksPlace, routes],
  );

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
