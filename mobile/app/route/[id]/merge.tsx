import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { WithRoute } from '@/src/components/route/WithRoute';
import { MergeScreen } from '@/src/components/routeEditor/MergeScreen';

export default function MergePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <WithRoute id={id} screen={MergeScreen} />
    </ModeratorsOnly>
  );
}
