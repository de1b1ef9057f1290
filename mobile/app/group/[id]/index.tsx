import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupScreen } from '@/src/components/groups/GroupScreen';
import { WithGroup } from '@/src/components/groups/WithGroup';

export default function GroupPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithGroup id={id} screen={GroupScreen} />;
}
