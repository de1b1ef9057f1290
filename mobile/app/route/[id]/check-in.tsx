import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NewCheckInScreen } from '@/src/components/logbook/NewCheckInScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function NewCheckInPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly needsNoRecords>
      <WithRoute id={id} screen={NewCheckInScreen} />
    </MembersOnly>
  );
}
