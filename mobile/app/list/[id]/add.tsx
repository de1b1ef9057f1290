import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddRoutesScreen } from '@/src/components/lists/AddRoutesScreen';
import { WithList } from '@/src/components/lists/WithList';

export default function AddRoutesPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithList id={id}>{(kept) => <AddRoutesScreen {...kept} />}</WithList>;
}
