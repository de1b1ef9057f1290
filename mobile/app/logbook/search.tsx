import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { LogbookSearchScreen } from '@/src/components/logbook/LogbookSearchScreen';

export default function LogbookSearchPage(): ReactNode {
  return (
    <MembersOnly>
      <LogbookSearchScreen />
    </MembersOnly>
  );
}
