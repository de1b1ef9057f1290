import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MassifMapScreen } from '@/src/components/massif/MassifMapScreen';
import { WithMassif } from '@/src/components/massif/WithMassif';

export default function MassifMapPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithMassif id={id} screen={MassifMapScreen} />;
}
