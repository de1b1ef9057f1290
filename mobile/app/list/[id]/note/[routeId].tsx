import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemNoteScreen } from '@/src/components/lists/ItemNoteScreen';
import { WithList } from '@/src/components/lists/WithList';

export default function ItemNotePage(): ReactNode {
  const { id, routeId } = useLocalSearchParams<{ id: string; routeId: string }>();

  return (
    <WithList id={id} isForm>
      {(kept) => <ItemNoteScreen {...kept} routeId={routeId} />}
    </WithList>
  );
}
