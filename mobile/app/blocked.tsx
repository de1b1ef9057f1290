import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { BlockedScreen } from '@/src/components/blocks/BlockedScreen';

export default function BlockedPage(): ReactNode {
  return (
    <MembersOnly>
      <BlockedScreen />
    </MembersOnly>
  );
}
