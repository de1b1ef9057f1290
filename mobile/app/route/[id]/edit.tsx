import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { WithRoute } from '@/src/components/route/WithRoute';
import { EditRouteScreen } from '@/src/components/routeEditor/EditRouteScreen';

export default function EditRoutePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <WithRoute id={id} screen={EditRouteScreen} />
    </ModeratorsOnly>
  );
}
