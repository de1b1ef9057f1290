import type { LocationAccess, Position } from '@/src/lib/services/locator';

import { personalStore } from './personal';

export interface Whereabouts {
  access: LocationAccess;
  position: Position | null;
}

export const useLatestWhereabouts = personalStore<Whereabouts>({
  access: 'unasked',
  position: null,
});

/** A position stands until there is a newer one, or the permission is taken away. */
export function noteWhereabouts({ access, position: found }: Whereabouts): void {
  const known = useLatestWhereabouts.getState();
  const newest = found && found.takenAt > (known.position?.takenAt ?? '') ? found : known.position;
  const position = access === 'denied' ? null : newest;

  if (access !== known.access || position !== known.position) {
    useLatestWhereabouts.setState({ access, position });
  }
}
