import { unsentWrites } from '../lib/sync/queue';
import { QUEUE } from '../lib/sync/store';
import type { PendingWrite } from '../lib/sync/tables';
import { useOwnRows } from './useRecords';

/** The member's writes that the server does not have yet, oldest first. */
export function useUnsent(): PendingWrite[] | undefined {
  return useOwnRows(QUEUE, unsentWrites);
}
