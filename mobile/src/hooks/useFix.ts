import { useQuery } from '@tanstack/react-query';

import { isLocationOn, type Position } from '../lib/device/location';
import { locate, useWhereabouts } from './usePosition';

export type FixTrouble = 'switchedOff' | 'denied' | 'noFix';

interface Fix {
  /** The newest that is known, which may be old. */
  position: Position | null;
  seeking: boolean;
  /** Why the last try gave no position. */
  trouble: FixTrouble | null;
  seek: () => void;
}

async function tryToLocate(): Promise<FixTrouble | null> {
  const { position, denied } = await locate();
  if (position) return null;

  // Asked first, since iOS also reports a denial when location is off for the whole phone.
  if (!(await isLocationOn())) return 'switchedOff';

  return denied ? 'denied' : 'noFix';
}

/** Takes a fix as the screen opens, and again on request. It may prompt for the permission. */
export function useFix(): Fix {
  const { position } = useWhereabouts();

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['fix'],
    queryFn: tryToLocate,
    networkMode: 'always',
    // On Android the prompt itself takes the focus away, so this would ask without end.
    refetchOnWindowFocus: false,
  });

  return {
    position,
    seeking: isFetching,
    trouble: isFetching ? null : (data ?? null),
    seek: () => void refetch(),
  };
}
