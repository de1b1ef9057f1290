import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PackScreen } from '@/src/components/packs/PackScreen';

export default function PackPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <PackScreen id={id} />;
}
