import { oncePer } from '@cengia/core/memo';

import { kindOf } from '@/src/lib/sync/kinds';
import type { RecordKey } from '@/src/lib/sync/kinds/kind';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';
import { unsentWrites } from '@/src/lib/sync/queue';
import { QUEUE } from '@/src/lib/sync/store';

import { useOwnRows } from './useRecords';

type UnsentState = 'waiting' | 'failed';

// Every row of a list asks about its record, so each reading of the queue is gone through once.
const statesOf = oncePer((queue: PendingWrite[]) => {
  const states = new Map<RecordKey, UnsentState>();

  for (const write of queue) {
    const kind = kindOf(write);

    for (const record of [kind.target(write.payload), ...(kind.others?.(write.payload) ?? [])]) {
      if (write.state === 'failed') states.set(record, 'failed');
      else if (!states.has(record)) states.set(record, 'waiting');
    }
  }

  return states;
});

/** The member's writes that the server does not have yet, oldest first. */
export function useUnsent(): PendingWrite[] | undefined {
  return useOwnRows([QUEUE], unsentWrites);
}

/** Undefined once the server has every change to the record. */
export function useUnsentState(record: RecordKey): UnsentState | undefined {
  const queue = useUnsent();

  return queue && statesOf(queue).get(record);
}
