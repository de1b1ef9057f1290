import type { Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';

import { useLogbook } from '@/src/hooks/logbook/useLogbook';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRouteSearch, useSought } from '@/src/hooks/search/useRouteSearch';
import { useFinder } from '@/src/store/finder';

/** For an empty list: the place chosen on the Map tab, or else the phone, or the latest climb. */
function useLikelyArea(): readonly Spot[] {
  const { byId } = useCatalogue();
  const vicinity = useFinder((finder) => finder.vicinity);
  const latestId = useLogbook()?.[0]?.routeId;
  const spot = useKnownPosition() ?? byId.get(latestId ?? '');

  return vicinity?.spots ?? (spot ? [spot] : []);
}

/** The routes that match, from the nearest to any of a list's own. Those show only when sought. */
export function useRoutesToAdd(query: string, own: Route[]): Route[] {
  const likelyArea = useLikelyArea();
  const routes = useRouteSearch(query, 'distance', own.length > 0 ? own : likelyArea);
  const isSeeking = useSought(query) !== '';

  return isSeeking ? routes : routes.filter((route) => !own.includes(route));
}
