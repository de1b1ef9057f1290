import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { EditCheckInScreen } from '@/src/components/logbook/EditCheckInScreen';

export default function EditCheckInPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <EditCheckInScreen id={id} />
    </MembersOnly>
  );
}
