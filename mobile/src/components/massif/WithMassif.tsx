import { type Massif, massifsOf } from '@cengia/core/massifs';
import type { ComponentType, ReactNode } from 'react';

import { NotInCatalogue } from '@/src/components/route/NotInCatalogue';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

interface Props {
  id: string;
  screen: ComponentType<{ massif: Massif }>;
}

/** Shows a screen about the massif that a link names, or "Not found". */
export function WithMassif({ id, screen: MassifView }: Props): ReactNode {
  const massif = massifsOf(useCatalogue().listed).byId.get(id);

  return massif ? <MassifView key={id} massif={massif} /> : <NotInCatalogue id={id} />;
}
