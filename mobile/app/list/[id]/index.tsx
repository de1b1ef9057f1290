import { listIdIn } from '@cengia/core/lists';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnListScreen } from '@/src/components/lists/OwnListScreen';
import { SharedListScreen } from '@/src/components/lists/SharedListScreen';
import { WithList } from '@/src/components/lists/WithList';

export default function ListPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <WithList id={listIdIn(id)} otherwise={<SharedListScreen id={id} />}>
      {(kept) => <OwnListScreen {...kept} />}
    </WithList>
  );
}
