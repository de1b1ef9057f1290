import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import type { Found } from '@/src/hooks/search/useFoundRoutes';
import { useBackButton } from '@/src/hooks/ui/useBackButton';
import { backToMap, useFinder } from '@/src/store/finder';

import { FilterChips } from './FilterChips';
import type { FilterTopic } from './FilterSheet';
import { ResultList } from './ResultList';

interface Props {
  found: Found;
  onOpenFilter: (topic: FilterTopic) => void;
}

/** The list view: filters above, routes below. */
export function Results({ found, onOpenFilter }: Props): ReactNode {
  const mapTrouble = useFinder((finder) => finder.mapTrouble);
  useBackButton(useIsFocused() && !mapTrouble ? backToMap : null);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-paper">
      <FilterChips onOpen={onOpenFilter} />
      <ResultList found={found} />
    </KeyboardAvoidingView>
  );
}
