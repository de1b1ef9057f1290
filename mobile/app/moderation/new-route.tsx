import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { NewRouteScreen } from '@/src/components/routeEditor/NewRouteScreen';

export default function NewRoutePage(): ReactNode {
  return (
    <ModeratorsOnly>
      <NewRouteScreen />
    </ModeratorsOnly>
  );
}
