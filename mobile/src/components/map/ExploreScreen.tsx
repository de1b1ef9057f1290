import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { FilterSheet, type FilterTopic } from '@/src/components/search/FilterSheet';
import { Results } from '@/src/components/search/Results';
import { SearchBar } from '@/src/components/search/SearchBar';
import { useMapSubject } from '@/src/hooks/map/useMap';
import { useFoundRoutes } from '@/src/hooks/search/useFoundRoutes';
import { useSought } from '@/src/hooks/search/useRouteSearch';
import { useFinder } from '@/src/store/finder';

import { MapNotices } from './MapNotices';
import { RouteMap } from './RouteMap';

/** The Map tab. The map stays under the list, and so keeps its place. */
export function ExploreScreen(): ReactNode {
  const found = useFoundRoutes(useSought(useFinder(({ query }) => query)));
  const subject = useMapSubject(found);
  const [topic, setTopic] = useState<FilterTopic | null>(null);

  // The first letter opens the list, and must show in the field without waiting for it.
  const onMap = useDeferredValue(useFinder(({ view }) => view === 'map'));

  return (
    <View className="flex-1 bg-paper">
      <RouteMap subject={subject} hidden={!onMap} />
      <SearchBar floating={onMap} onOpenFilters={() => setTopic('all')} />
      {onMap ? <MapNotices found={found} /> : <Results found={found} onOpenFilter={setTopic} />}
      <FilterSheet topic={topic} found={found} onClose={() => setTopic(null)} />
    </View>
  );
}
