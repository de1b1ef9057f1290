import type { ReactNode } from 'react';

import { usePacks } from '@/src/hooks/packs/usePacks';
import type { Pack } from '@/src/lib/packs/tables';

import { PackCard } from './PackCard';
import { SavePackButton } from './SavePackButton';

/** Offers to save a list, and again if it is someone else's and has gained routes since. */
export function ListPack({ pack }: { pack: Pack }): ReactNode {
  const saved = usePacks().find(({ id }) => id === pack.id);

  if (saved && pack.routeIds.every((id) => saved.routeIds.includes(id))) {
    return <PackCard pack={saved} />;
  }

  return <SavePackButton pack={pack} />;
}
