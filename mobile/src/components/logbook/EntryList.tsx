import type { Entry, LogbookYear } from '@cengia/core/logbook';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';
import { usePhotosByCheckIn } from '@/src/hooks/photos/usePhotos';

import { LogbookEntry } from './LogbookEntry';
import { YearHeading } from './YearHeading';

type Line = { year: LogbookYear } | { entry: Entry; isFirst: boolean; isLast: boolean };

function linesOf(year: LogbookYear): Line[] {
  const last = year.entries.length - 1;

  return [
    { year },
    ...year.entries.map((entry, index) => ({
      entry,
      isFirst: index === 0,
      isLast: index === last,
    })),
  ];
}

interface Props {
  years: LogbookYear[];
  header?: ReactElement;
  empty: ReactElement;
}

/** A card for each year. Its rows are drawn one by one, as a year can hold hundreds. */
export function EntryList({ years, header, empty }: Props): ReactNode {
  const albums = usePhotosByCheckIn();

  function draw({ item }: { item: Line }): ReactElement {
    if ('year' in item) return <YearHeading {...item.year} />;

    const top = item.isFirst ? 'rounded-t-xl border-t pt-1' : '';
    const bottom = item.isLast ? 'rounded-b-xl border-b pb-1' : '';

    return (
      <View className={`border-x border-line bg-card px-2.5 ${top} ${bottom}`}>
        <LogbookEntry entry={item.entry} photos={albums.get(item.entry.climb.id)} />
      </View>
    );
  }

  return (
    <CardList
      data={years.flatMap(linesOf)}
      keyExtractor={(line) => ('year' in line ? `${line.year.year}` : line.entry.climb.id)}
      getItemType={(line) => ('year' in line ? 'year' : 'entry')}
      renderItem={draw}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
