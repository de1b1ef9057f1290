import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { AddClimbScreen } from '@/src/components/logbook/AddClimbScreen';

export default function AddClimbPage(): ReactNode {
  return (
    <MembersOnly>
      <AddClimbScreen />
    </MembersOnly>
  );
}
