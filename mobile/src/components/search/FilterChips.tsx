import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Sun from 'lucide-react-native/icons/sun';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { type FilterName, useFilterSummaries } from '@/src/hooks/search/useFilterSummaries';
import { useNearMe } from '@/src/hooks/search/useNearMe';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import { changeFilters, clearFilter, useFinder } from '@/src/store/finder';

import type { FilterTopic } from './FilterSheet';
import { useChipInField, VicinityChip } from './VicinityChip';

/** Something that narrows the routes. */
interface Narrowing {
  label: string;
  icon?: LucideIcon;
  clear: () => void;
}

function useNarrowings(): Narrowing[] {
  const { t } = useTranslation();
  const only = useFinder((finder) => finder.only);
  const idea = useFinder((finder) => finder.idea);
  const summaries = useFilterSummaries();

  const all: (Narrowing | null)[] = [
    only && {
      label: only.title,
      icon: ListChecks,
      clear: () => useFinder.setState({ only: null }),
    },
    idea && {
      label: t(`ideas.${idea.name}.title`) + (idea.within ? ` · ${t('ideas.thisArea')}` : ''),
      icon: Lightbulb,
      clear: () => useFinder.setState({ idea: null }),
    },
    ...summaries.map(({ name, setTo }) =>
      setTo === null ? null : { label: setTo, clear: () => clearFilter(name) },
    ),
  ];

  return all.filter((narrowing) => narrowing !== null);
}

/** Starts with all that is set, where it stays in sight. A tap clears it. */
export function SetFilterChips({ children }: { children?: ReactNode }): ReactNode {
  const narrowings = useNarrowings();
  const vicinity = useFinder((finder) => finder.vicinity);
  const place = useChipInField() ? null : vicinity;
  const row = useRef<ScrollView>(null);

  const count = narrowings.length + (place ? 1 : 0);
  useEffect(() => {
    if (count > 0) row.current?.scrollTo({ x: 0 });
  }, [count]);

  if (count === 0 && !children) return null;

  return (
    <View className="max-w-full self-start pb-2">
      <ScrollView
        ref={row}
        horizontal
        // A ScrollView grows by default, and on a phone this one would take the list's height.
        className="grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        {place && <VicinityChip vicinity={place} />}
        {narrowings.map(({ label, icon, clear }) => (
          <Chip
            key={label}
            selected
            role="button"
            icon={icon}
            endIcon={X}
            label={label}
            onPress={clear}
          />
        ))}
        {children}
      </ScrollView>
    </View>
  );
}

function NearMeChip(): ReactNode {
  const { t } = useTranslation();
  const { press, busy } = useBusyPress(useNearMe());
  const label = t(busy ? 'places.locating' : 'places.nearMe');

  return <Chip role="button" selected={false} icon={LocateFixed} label={label} onPress={press} />;
}

interface Props {
  onOpen: (topic: FilterTopic) => void;
}

/** A yes-or-no filter is set by one tap, and any other opens its sheet. */
function UnsetChip({ name, onOpen }: Props & { name: FilterName }): ReactNode {
  const { t } = useTranslation();
  const chip = { role: 'button', selected: false, label: t(`search.filter.${name}`) } as const;

  if (name === 'byLift' || name === 'inSeason' || name === 'notClosed') {
    return <Chip {...chip} onPress={() => changeFilters({ [name]: true })} />;
  }

  if (name === 'light') return <Chip {...chip} icon={Sun} onPress={() => onOpen('onTheDay')} />;

  return <Chip {...chip} endIcon={ChevronDown} onPress={() => onOpen(name)} />;
}

/** For the list: every filter, set or not. */
export function FilterChips({ onOpen }: Props): ReactNode {
  const hasPlace = useFinder(({ vicinity }) => vicinity !== null);
  const unset = useFilterSummaries().filter(({ setTo }) => setTo === null);

  return (
    <SetFilterChips>
      {!hasPlace && <NearMeChip />}
      {unset.map(({ name }) => (
        <UnsetChip key={name} name={name} onOpen={onOpen} />
      ))}
    </SetFilterChips>
  );
}
