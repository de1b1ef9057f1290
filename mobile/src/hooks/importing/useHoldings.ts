import type { Held } from '@cengia/core/importing';

import { useRecords } from '@/src/hooks/sync/useRecords';
import type { Holdings } from '@/src/lib/importing/writes';

function useHeld(): Held | undefined {
  const photo = useRecords('photo');
  const list = useRecords('list');
  const favourite = useRecords('favourite');
  const review = useRecords('review');
  const tip = useRecords('tip');
  const ownRoute = useRecords('ownRoute');
  if (!photo || !list || !favourite || !review || !tip || !ownRoute) return undefined;

  return { photo, list, favourite, review, tip, ownRoute };
}

/** Undefined while they load. */
export function useHoldings(): Holdings | undefined {
  const checkIns = useRecords('checkIn');
  const ownClimbs = useRecords('ownClimb');
  const held = useHeld();

  return checkIns && ownClimbs && held && { checkIns, ownClimbs, ownRoutes: held.ownRoute, held };
}
