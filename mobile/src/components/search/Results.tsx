import type { FilteredRoutes } from '@cengia/core/search';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { FurtherDown } from '@/src/components/ui/FurtherDown';
import { Segments } from '@/src/components/ui/Segments';
import type { FilterName } from '@/src/hooks/search/useFilterSummaries';
import { useBackButton } from '@/src/hooks/ui/useBackButton';
import { useFinder } from '@/src/store/finder';

import { FilterChips } from './FilterChips';
import { GradeChips } from './GradeChips';
import { ResultList } from './ResultList';
import { SortButton } from './SortButton';

const VIEWS = ['list', 'map'] as const;

function backToMap(): void {
  useFinder.setState({ view: 'map' });
}

interface Props {
  found: FilteredRoutes;
  onOpenFilter: (name: FilterName) => void;
}

/** The list view: filters above, routes below. */
export function Results({ found, onOpenFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const mapTrouble = useFinder((finder) => finder.mapTrouble);
  useBackButton(useIsFocused() && !mapTrouble ? backToMap : null);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-paper">
      <View className="px-4 pb-2">
        <GradeChips />
      </View>
      <FilterChips onOpen={onOpenFilter} />

      <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-2.5">
        <SortButton count={found.routes.length} />
        {mapTrouble !== 'unsupported' && (
          <Segments
            sharesRow
            options={VIEWS}
            labelOf={(option) => t(`search.view.${option}`)}
            value="list"
            onChange={(view) => useFinder.setState({ view })}
          />
        )}
      </View>

      <FurtherDown>
        <ResultList found={found} />
      </FurtherDown>
    </KeyboardAvoidingView>
  );
}
