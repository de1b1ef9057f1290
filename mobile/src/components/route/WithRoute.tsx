import type { Route } from '@cengia/core/routes';
import type { ComponentType, ReactNode } from 'react';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import { NotInCatalogue } from './NotInCatalogue';

interface Props {
  id: string;
  screen: ComponentType<{ route: Route }>;
}

/** Shows a screen about the route that a link names or that it was merged into, or "Not found". */
export function WithRoute({ id, screen: RouteView }: Props): ReactNode {
  const { byId } = useCatalogue();
  const route = byId.get(byId.get(id)?.mergedInto ?? id);

  return route ? <RouteView route={route} /> : <NotInCatalogue id={id} />;
}
