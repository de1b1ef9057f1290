import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { ClimbsMapScreen } from '@/src/components/logbook/ClimbsMapScreen';

export default function ClimbsMapPage(): ReactNode {
  return (
    <MembersOnly>
      <ClimbsMapScreen />
    </MembersOnly>
  );
}
