import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import {
  findWhereabouts,
  NOWHERE,
  type Position,
  recallWhereabouts,
  type Whereabouts,
} from '../lib/device/location';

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
    const watch = AppState.addEventListener('change', (state) => state === 'active' && recall());

    return () => watch.remove();
  }, []);

  return useLatest();
}

/** Where the phone last was, or null if that is not known. Never prompts. */
export function useKnownPosition(): Position | null {
  return useWhereabouts().position;
}
