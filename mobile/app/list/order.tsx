import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { ReorderListsScreen } from '@/src/components/lists/ReorderListsScreen';

export default function ReorderListsPage(): ReactNode {
  return (
    <MembersOnly>
      <ReorderListsScreen />
    </MembersOnly>
  );
}
