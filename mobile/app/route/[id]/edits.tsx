import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { WithRoute } from '@/src/components/route/WithRoute';
import { EditLogScreen } from '@/src/components/routeHistory/EditLogScreen';

export default function EditLogPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <WithRoute id={id} screen={EditLogScreen} />
    </ModeratorsOnly>
  );
}
