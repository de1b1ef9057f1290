import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RenameGroupScreen } from '@/src/components/groups/RenameGroupScreen';
import { WithGroup } from '@/src/components/groups/WithGroup';

export default function RenameGroupPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithGroup id={id} screen={RenameGroupScreen} isForm />;
}
