import { entriesOf, type Entry } from '@cengia/core/logbook';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRecords } from '@/src/hooks/sync/useRecords';

/** The member's whole logbook: their check-ins, and the climbs of their own routes. */
export function useEntries(): Entry[] | undefined {
  const { byId } = useCatalogue();
  const checkIns = useRecords('checkIn');
  const ownClimbs = useRecords('ownClimb');
  const ownRoutes = useRecords('ownRoute');

  return checkIns && ownClimbs && ownRoutes && entriesOf({ checkIns, ownClimbs, ownRoutes }, byId);
}
