import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { type FilterName, useFilterSummaries } from '@/src/hooks/search/useFilterSummaries';
import { clearFilter, useFinder } from '@/src/store/finder';

/** Starts with the chip of the routes that another screen has asked for, if one has. */
function ChipRow({ children }: { children: ReactNode[] }): ReactNode {
  const only = useFinder((finder) => finder.only);
  if (!only && children.length === 0) return null;

  return (
    <View className="max-w-full self-start pb-2">
      <ScrollView
        horizontal
        // A ScrollView grows by default, and on a phone this one would take the list's height.
        className="grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        {only && (
          <Chip
            selected
            role="button"
            icon={ListChecks}
            endIcon={X}
            label={only.title}
            onPress={() => useFinder.setState({ only: null })}
          />
        )}
        {children}
      </ScrollView>
    </View>
  );
}

function SetChip({ name, label }: { name: FilterName; label: string }): ReactNode {
  return (
    <Chip selected role="button" endIcon={X} label={label} onPress={() => clearFilter(name)} />
  );
}

/** For the map: only the filters that are set. A tap clears one. */
export function SetFilterChips(): ReactNode {
  return (
    <ChipRow>
      {useFilterSummaries().flatMap(({ name, setTo }) =>
        setTo ? [<SetChip key={name} name={name} label={setTo} />] : [],
      )}
    </ChipRow>
  );
}

/** For the list: every filter but the grades, which have a row of their own. */
export function FilterChips({ onOpen }: { onOpen: (name: FilterName) => void }): ReactNode {
  const { t } = useTranslation();
  const summaries = useFilterSummaries().filter(({ name }) => name !== 'grades');

  return (
    <ChipRow>
      {summaries.map(({ name, setTo }) =>
        setTo ? (
          <SetChip key={name} name={name} label={setTo} />
        ) : (
          <Chip
            key={name}
            role="button"
            selected={false}
            endIcon={ChevronDown}
            label={t(`search.filter.${name}`)}
            onPress={() => onOpen(name)}
          />
        ),
      )}
    </ChipRow>
  );
}
