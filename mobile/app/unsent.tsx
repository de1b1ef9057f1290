import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { UnsentScreen } from '@/src/components/outbox/UnsentScreen';

export default function UnsentRoute(): ReactNode {
  return (
    <MembersOnly needsNoRecords>
      <UnsentScreen />
    </MembersOnly>
  );
}
