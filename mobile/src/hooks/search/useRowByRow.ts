import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { inLaterStep } from '@/src/utils/inLaterStep';
import { stepTowards } from '@/src/utils/stepTowards';

const NEW_ROWS_A_STEP = 2;

/** Brings rows on screen a few at a time, from the top, so that no key or tap waits for them all. */
export function useRowByRow<Row extends { id: string }>(wanted: readonly Row[]): readonly Row[] {
  const [shown, setShown] = useState<readonly Row[]>([]);

  useEffect(() => {
    if (shallow(shown, wanted)) return;

    return inLaterStep(() => setShown(stepTowards(wanted, shown, NEW_ROWS_A_STEP)));
  }, [wanted, shown]);

  return shown;
}
