import type { Vicinity } from '@cengia/core/places';
import type { Route } from '@cengia/core/routes';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useServices } from '@/src/hooks/runtime/useServices';
import type { Found } from '@/src/hooks/search/useFoundRoutes';
import type { Preference } from '@/src/lib/db/preferences';
import { boundsOfMost } from '@/src/lib/map/bounds';
import { boundsAround, ITALY } from '@/src/lib/map/framing';
import type { Bounds } from '@/src/lib/services/map';
import { type RouteChoice, useFinder } from '@/src/store/finder';
import { useLatestWhereabouts } from '@/src/store/whereabouts';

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

const lastView: Preference<Bounds | null> = {
  key: 'lastMapView',
  scope: 'member',
  schema: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  initial: null,
};

/** What the map is to show, and what was asked for. */
export interface MapSubject {
  routes: Route[];
  only: RouteChoice | null;
  vicinity: Vicinity | null;
  seeksPlace: boolean;
  /** Nothing in particular was asked for, so there is room for ideas. */
  isBrowsing: boolean;
}

/** It stands still while the list is open, so that typing there never redraws the map. */
export function useMapSubject({ routes, vicinity, sought }: Found): MapSubject {
  const { view, only, idea, filters } = useFinder();

  const seeksPlace = sought !== '' || filters.regions.length > 0 || idea?.within === null;
  const isBrowsing = sought === '' && !only && !idea && routes.length > 0;
  const latest = { routes, only, vicinity, seeksPlace, isBrowsing };
  const [subject, setSubject] = useState(latest);

  const isSame = shallow(subject.routes, routes) && shallow({ ...subject, routes }, latest);
  if (view === 'map' && !isSame) setSubject(latest);

  return subject;
}

/** Gives what remembers a view for the next launch. */
export function useRememberView(): (bounds: Bounds) => Promise<void> {
  return usePreference(lastView)[1];
}

/** The view that was last left. Without one, most of the routes, or Italy if location is denied. */
function useOpeningBounds(): Bounds {
  const { listed } = useCatalogue();
  const denied = useLatestWhereabouts(({ access }) => access === 'denied');
  const [left] = useState(usePreference(lastView)[0]);
  const [mostRoutes] = useState(() => boundsOfMost(listed));

  return left ?? (denied ? ITALY : mostRoutes);
}

/**
 * What the map should frame. It follows a search for a name, a place, a region or a list. Other
 * filters leave it where it is, since they ask what there is in the place already in view.
 */
export function useMapBounds(
  { routes, only, vicinity, seeksPlace }: MapSubject,
  hidden: boolean,
): [Bounds, (bounds: Bounds) => void] {
  // A map that is out of sight may have no size to fit anything into.
  const inSight = useIsFocused() && !hidden;
  const opening = useOpeningBounds();

  const spots = only || vicinity || seeksPlace ? [...routes, ...(vicinity?.spots ?? [])] : [];
  const found = spots.length > 0 ? boundsAround(spots, LEAST_REACH) : null;

  // Compared by value, so that a sync or a new order does not undo the member's own panning.
  const corners = String(found);
  const [followed, setFollowed] = useState({ corners, only });
  const [bounds, setBounds] = useState(found);

  if (inSight && (followed.corners !== corners || followed.only !== only)) {
    setFollowed({ corners, only });
    if (found) setBounds(found);
  }

  return [bounds ?? opening, setBounds];
}
