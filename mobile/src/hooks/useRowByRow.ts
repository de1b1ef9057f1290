import { startTransition, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { stepTowards } from '../utils/stepTowards';

const NEW_ROWS_A_STEP = 2;

/** Leaves room for a frame, but does not wait for one: a loading map can hold frames back. */
const BETWEEN_STEPS_MS = 8;

/**
 * Brings rows on screen a few at a time, from the top, so that a key or a tap never waits for them
 * all. Undefined at first, so that the rest of the screen is drawn ahead of them.
 */
export function useRowByRow<Row>(wanted: Row[]): Row[] | undefined {
  const [shown, setShown] = useState<Row[]>();

  useEffect(() => {
    if (shallow(shown, wanted)) return;

    const timer = setTimeout(() => {
      startTransition(() => setShown(stepTowards(wanted, shown ?? [], NEW_ROWS_A_STEP)));
    }, BETWEEN_STEPS_MS);

    return () => clearTimeout(timer);
  }, [wanted, shown]);

  return shown;
}
