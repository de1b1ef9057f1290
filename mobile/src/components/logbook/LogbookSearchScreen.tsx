import { recentPartners, searchEntries, yearsOf } from '@cengia/core/logbook';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { SearchField } from '@/src/components/search/SearchField';
import { Chip } from '@/src/components/ui/Chip';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useEntries } from '@/src/hooks/logbook/useEntries';
import { TYPING_PAUSE_MS } from '@/src/hooks/search/useRouteSearch';

import { EntryList } from './EntryList';

const OFFERED_PARTNERS = 8;

interface ShortcutsProps {
  queries: string[];
  icon?: LucideIcon;
  onChoose: (query: string) => void;
}

function Shortcuts({ queries, icon, onChoose }: ShortcutsProps): ReactNode {
  if (queries.length === 0) return null;

  return (
    <ScrollView
      horizontal
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-4"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {queries.map((query) => (
        <Chip
          key={query}
          role="button"
          icon={icon}
          label={query}
          selected={false}
          onPress={() => onChoose(query)}
        />
      ))}
    </ScrollView>
  );
}

function Found({
  query,
  onChoose,
}: {
  query: string;
  onChoose: (name: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  if (!entries) return null;

  const partners = recentPartners(
    entries.map(({ climb }) => climb),
    OFFERED_PARTNERS,
  );
  const years = yearsOf(searchEntries(entries, query));
  const dated = years.flatMap(({ year }) => (year === null ? [] : String(year)));

  return (
    <EntryList
      // Each search starts at the top.
      key={query}
      years={years}
      header={
        query === '' ? (
          <View className="gap-1.5">
            <Shortcuts icon={User} queries={partners} onChoose={onChoose} />
            {dated.length > 1 && <Shortcuts queries={dated} onChoose={onChoose} />}
          </View>
        ) : undefined
      }
      empty={
        <Signpost
          icon={SearchX}
          title={t('logbook.noneFound')}
          message={t('logbook.noneFoundMessage')}
        />
      }
    />
  );
}

export function LogbookSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE_MS);

  return (
    <Screen title={t('logbook.search')} scrolls={false}>
      <View className="px-4 pb-2">
        <SearchField prompt={t('logbook.searchPrompt')} value={typed} onChange={setTyped} />
      </View>
      <Found query={query} onChoose={setTyped} />
    </Screen>
  );
}
