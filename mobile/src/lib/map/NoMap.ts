import { useEffect } from 'react';

import type { MapViewProps } from '@/src/lib/services/map';

/** Stands where no map can be drawn, and says so. */
export function NoMap({ onUnavailable }: MapViewProps): null {
  useEffect(() => {
    onUnavailable?.('unsupported');
  }, [onUnavailable]);

  return null;
}
