import { startTransition, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { stepTowards } from '../utils/stepTowards';

const NEW_ROWS_A_FRAME = 2;

/**
 * Brings rows on screen a few at a time, from the top, so that a key or a tap never waits for them
 * all. Undefined during the first frame, which is left to the rest of the screen.
 */
export function useRowByRow<Row>(wanted: Row[]): Row[] | undefined {
  const [shown, setShown] = useState<Row[]>();

  useEffect(() => {
    if (shallow(shown, wanted)) return;

    const frame = requestAnimationFrame(() => {
      startTransition(() => setShown(stepTowards(wanted, shown ?? [], NEW_ROWS_A_FRAME)));
    });

    return () => cancelAnimationFrame(frame);
  }, [wanted, shown]);

  return shown;
}
