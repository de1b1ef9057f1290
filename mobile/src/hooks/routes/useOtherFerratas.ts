import { otherFerratasOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';

import { useCatalogue } from './useCatalogue';

export function useOtherFerratas(route: Route): Route[] {
  const { byId } = useCatalogue();

  return otherFerratasOf(route, (id) => byId.get(id));
}
