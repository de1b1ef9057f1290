import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { onReturnToApp } from '@/src/lib/device/appState';
import {
  findWhereabouts,
  isLocationOn,
  NOWHERE,
  type Position,
  recallWhereabouts,
  type Whereabouts,
} from '@/src/lib/device/location';

const useLatest = create<Whereabouts>(() => NOWHERE);

/** A position stands until there is a newer one, or the permission is taken away. */
function remember({ denied, position }: Whereabouts): void {
  const known = useLatest.getState();
  const isNewer = position !== null && position.takenAt > (known.position?.takenAt ?? '');

  if (isNewer || denied !== known.denied) useLatest.setState({ denied, position });
}

function recall(): void {
  void recallWhereabouts().then(remember);
}

/** Takes a new fix, which every screen then knows. It may prompt, so call it only on a tap. */
export async function locate(): Promise<Whereabouts> {
  const found = await findWhereabouts();
  remember(found);

  return found;
}

/** Never prompts. It looks again on a return to the app, which may be from the phone's settings. */
export function useWhereabouts(): Whereabouts {
  useEffect(() => {
    recall();

    return onReturnToApp(recall);
  }, []);

  return useLatest();
}

/** Where the phone last was, or null if that is not known. Never prompts. */
export function useKnownPosition(): Position | null {
  return useWhereabouts().position;
}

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
