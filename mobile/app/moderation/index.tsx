import type { ReactNode } from 'react';

import { ModerationScreen } from '@/src/components/moderation/ModerationScreen';
import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';

export default function ModerationPage(): ReactNode {
  return (
    <ModeratorsOnly>
      <ModerationScreen />
    </ModeratorsOnly>
  );
}
