import type { Correction } from '@cengia/core/corrections';

import { useRecords } from './useRecords';

/** The member's suggestions that no moderator has decided, unsent ones included. */
export function useOpenCorrections(): Correction[] {
  return useRecords('correction')?.filter(({ status }) => status === 'open') ?? [];
}
