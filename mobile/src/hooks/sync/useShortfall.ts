import { type Shortfall, shortfallsOf } from '@/src/lib/sync/position';
import { QUEUE } from '@/src/lib/sync/store';

import { useOwnRows } from './useRecords';

/** Why phone and server differ even with an empty queue, if they do. */
export function useShortfall(): Shortfall | undefined {
  return useOwnRows([QUEUE, 'shortfalls'], shortfallsOf)?.[0];
}
