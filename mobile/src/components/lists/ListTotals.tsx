import { type ClimbedRoute, statsOf } from '@cengia/core/scores';
import type { ReactNode } from 'react';

import { Totals } from '@/src/components/profile/Totals';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

/** A route that has not reached this phone counts, and adds no figure. */
const UNKNOWN: Omit<ClimbedRoute, 'times'> = {
  country: '',
  region: '',
  difficulty: 1,
  gainM: null,
  altMaxM: null,
};

/** What climbing each route once adds up to. */
export function ListTotals({ routeIds }: { routeIds: string[] }): ReactNode {
  const { byId } = useCatalogue();
  if (routeIds.length === 0) return null;

  const routes = routeIds.map((id) => ({ ...(byId.get(id) ?? UNKNOWN), times: 1 }));

  return <Totals stats={statsOf(routes)} />;
}
