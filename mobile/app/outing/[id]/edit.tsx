import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditOutingScreen } from '@/src/components/outings/EditOutingScreen';
import { WithOuting } from '@/src/components/outings/WithOuting';

export default function EditOutingPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithOuting id={id} screen={EditOutingScreen} isForm />;
}
