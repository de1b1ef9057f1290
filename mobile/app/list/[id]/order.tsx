import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReorderRoutesScreen } from '@/src/components/lists/ReorderRoutesScreen';
import { WithList } from '@/src/components/lists/WithList';

export default function ReorderRoutesPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithList id={id}>{(kept) => <ReorderRoutesScreen {...kept} />}</WithList>;
}
