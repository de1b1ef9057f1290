import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { OutingsScreen } from '@/src/components/outings/OutingsScreen';

export default function OutingsPage(): ReactNode {
  return (
    <MembersOnly>
      <OutingsScreen />
    </MembersOnly>
  );
}
