import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NewGroupScreen } from '@/src/components/groups/NewGroupScreen';

export default function NewGroupPage(): ReactNode {
  return (
    <MembersOnly>
      <NewGroupScreen />
    </MembersOnly>
  );
}
