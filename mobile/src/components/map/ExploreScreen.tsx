import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { useFoundRoutes } from '../../hooks/useFoundRoutes';
import { useFinder } from '../../store/finder';
import { FilterSheet, type FilterTopic } from '../search/FilterSheet';
import { Results } from '../search/Results';
import { SearchBar } from '../search/SearchBar';
import { MapNotices } from './MapNotices';
import { RouteMap } from './RouteMap';

/** The Map tab. The map stays under the list, and so keeps its place. */
export function ExploreScreen(): ReactNode {
  const found = useFoundRoutes();
  const [topic, setTopic] = useState<FilterTopic | null>(null);
  const closeFilters = useCallback(() => setTopic(null), []);

  // The first letter opens the list, and must show in the field without waiting for it.
  const onMap = useDeferredValue(useFinder(({ view }) => view === 'map'));

  // Nobody sees the map under the list, so typing there does not redraw it.
  const [mapped, setMapped] = useState(found.routes);
  if (onMap && mapped !== found.routes) setMapped(found.routes);

  return (
    <View className="flex-1 bg-paper">
      <RouteMap routes={mapped} hidden={!onMap} />
      <SearchBar floating={onMap} onOpenFilters={() => setTopic('all')} />
      {onMap ? <MapNotices found={found} /> : <Results found={found} onOpenFilter={setTopic} />}
      <FilterSheet topic={topic} found={found} onClose={closeFilters} />
    </View>
  );
}
