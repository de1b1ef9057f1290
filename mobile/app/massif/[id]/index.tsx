import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MassifScreen } from '@/src/components/massif/MassifScreen';
import { WithMassif } from '@/src/components/massif/WithMassif';

export default function MassifPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithMassif id={id} screen={MassifScreen} />;
}
