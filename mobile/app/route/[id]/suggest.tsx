import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { SuggestScreen } from '@/src/components/corrections/SuggestScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function SuggestPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly needsNoRecords>
      <WithRoute id={id} screen={SuggestScreen} />
    </MembersOnly>
  );
}
