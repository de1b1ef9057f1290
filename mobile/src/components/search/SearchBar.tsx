import { placeIndex } from '@cengia/core/finder';
import { countFilters } from '@cengia/core/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { CountBubble } from '@/src/components/ui/CountBubble';
import { IconButton } from '@/src/components/ui/IconButton';
import { changeQuery, useFinder } from '@/src/store/finder';

import { SearchField } from './SearchField';
import { useChipInField, VicinityChip } from './VicinityChip';

/** While the keyboard rises, so that no launch, letter or result waits for it. */
function preparePlaces(): void {
  setTimeout(placeIndex);
}

interface Props {
  floating: boolean;
  onOpenFilters: () => void;
}

export function SearchBar({ floating, onOpenFilters }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useFinder((finder) => finder.query);
  const vicinity = useFinder((finder) => finder.vicinity);
  const hasChip = useChipInField();
  const filtersSet = useFinder(({ filters }) => countFilters(filters));

  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2" style={{ marginTop: insets.top + 12 }}>
      <View className="flex-1">
        <SearchField
          floating={floating}
          narrow={!floating}
          chip={vicinity && hasChip && <VicinityChip vicinity={vicinity} />}
          value={query}
          onChange={changeQuery}
          onFocus={preparePlaces}
        />
      </View>
      {/* The map has its own, which the list covers. */}
      {!floating && <EmergencyButton />}
      <IconButton
        shape="square"
        floating={floating}
        icon={SlidersHorizontal}
        label={t('search.filters')}
        onPress={onOpenFilters}
      />
      <CountBubble count={filtersSet} />
    </View>
  );
}
