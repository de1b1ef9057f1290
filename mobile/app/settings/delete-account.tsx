import type { ReactNode } from 'react';

import { DeleteAccountScreen } from '@/src/components/account/DeleteAccountScreen';
import { MembersOnly } from '@/src/components/auth/MembersOnly';

export default function DeleteAccountPage(): ReactNode {
  return (
    <MembersOnly>
      <DeleteAccountScreen />
    </MembersOnly>
  );
}
