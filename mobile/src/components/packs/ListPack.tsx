import type { ReactNode } from 'react';

import { usePacks } from '@/src/hooks/packs/usePacks';
import type { Pack } from '@/src/lib/packs/tables';

import { PackCard } from './PackCard';
import { SavePackButton } from './SavePackButton';

/** Offers to save a list, or shows how far it is saved. */
export function ListPack({ pack }: { pack: Pack }): ReactNode {
  const isSaved = usePacks().some(({ id }) => id === pack.id);

  // As the screen has it, so that a route which the pack has yet to follow counts as missing.
  return isSaved ? <PackCard pack={pack} /> : <SavePackButton pack={pack} />;
}
