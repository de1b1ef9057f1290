import type { ReactNode } from 'react';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

interface Props {
  name: string;
  routeIds: string[];
}

/** A list's routes on a map that needs no tiles, unlike the Map tab's. */
export function ListMapScreen({ name, routeIds }: Props): ReactNode {
  const { byId } = useCatalogue();

  const routes = routeIds.flatMap((id) => byId.get(id) ?? []);
  if (routes.length === 0) return <NotFoundScreen />;

  return <PinMapScreen title={name} label={name} routes={routes} />;
}
