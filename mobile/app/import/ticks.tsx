import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { TickScreen } from '@/src/components/importing/TickScreen';

export default function TickPage(): ReactNode {
  return (
    <MembersOnly>
      <TickScreen />
    </MembersOnly>
  );
}
