import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditListScreen } from '@/src/components/lists/EditListScreen';
import { WithList } from '@/src/components/lists/WithList';

export default function EditListPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <WithList id={id} isForm>
      {({ list }) => <EditListScreen list={list} />}
    </WithList>
  );
}
