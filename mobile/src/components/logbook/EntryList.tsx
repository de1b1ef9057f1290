import type { LogbookYear } from '@cengia/core/logbook';
import type { ReactElement, ReactNode } from 'react';

import { GroupedList } from '@/src/components/ui/GroupedList';
import { usePhotosByCheckIn } from '@/src/hooks/photos/usePhotos';

import { LogbookEntry } from './LogbookEntry';
import { YearHeading } from './YearHeading';

interface Props {
  years: LogbookYear[];
  header?: ReactElement;
  empty: ReactElement;
}

export function EntryList({ years, ...frame }: Props): ReactNode {
  const albums = usePhotosByCheckIn();

  return (
    <GroupedList
      {...frame}
      groups={years.map((year) => ({
        key: String(year.year),
        heading: <YearHeading {...year} />,
        items: year.entries,
      }))}
      keyOf={({ climb }) => climb.id}
      rowFor={(entry) => <LogbookEntry entry={entry} photos={albums.get(entry.climb.id)} />}
    />
  );
}
