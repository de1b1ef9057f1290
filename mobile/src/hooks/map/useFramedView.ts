import type { Spot } from '@cengia/core/distance';
import { useState } from 'react';

import { type Size, type View, viewBesideButtons } from '@/src/lib/map/view';

interface FramedView {
  view: View;
  /** Whether it shows something other than what was framed. */
  strayed: boolean;
  move: (change: (view: View) => View) => void;
  reframe: () => void;
}

/** What a map shows: the framed spots, until the member moves it or those spots change. */
export function useFramedView(framed: readonly Spot[], size: Size): FramedView {
  const fitted = viewBesideButtons(framed, size);

  // Compared by value, so that a sync or a new fix does not undo the member's own panning.
  const fresh = { key: JSON.stringify(fitted), view: fitted, strayed: false };
  const [held, setHeld] = useState(fresh);
  if (held.key !== fresh.key) setHeld(fresh);

  return {
    view: held.view,
    strayed: held.strayed,
    move: (change) => setHeld(({ key, view }) => ({ key, view: change(view), strayed: true })),
    // A new object, since a map of tiles moves by itself and goes back only for new bounds.
    reframe: () => setHeld({ ...fresh, view: { ...fitted } }),
  };
}
