import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { FavouritesScreen } from '@/src/components/lists/FavouritesScreen';

export default function FavouritesPage(): ReactNode {
  return (
    <MembersOnly>
      <FavouritesScreen />
    </MembersOnly>
  );
}
