import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { InboxScreen } from '@/src/components/inbox/InboxScreen';

export default function InboxPage(): ReactNode {
  return (
    <MembersOnly>
      <InboxScreen />
    </MembersOnly>
  );
}
