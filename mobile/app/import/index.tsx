import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { ImportScreen } from '@/src/components/importing/ImportScreen';

export default function ImportPage(): ReactNode {
  return (
    <MembersOnly>
      <ImportScreen />
    </MembersOnly>
  );
}
