import type { Outing } from '@cengia/core/outings';
import { type ReactNode, useState } from 'react';

import { NewCheckInScreen } from '@/src/components/logbook/NewCheckInScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { usePartners, useUnlogged } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

/** Logs the first route that the logbook lacks, with the outing's day and people. */
export function OutingCheckInScreen({ outing }: { outing: Outing }): ReactNode {
  const partners = usePartners(outing);
  // Saving takes the route off that list, and the form must not move on as it closes.
  const [routeId = ''] = useState(useUnlogged(outing))[0];
  const route = useCatalogue().byId.get(routeId);
  if (!route) return <NotFoundScreen />;

  return <NewCheckInScreen route={route} initial={{ date: outing.date, partners }} />;
}
