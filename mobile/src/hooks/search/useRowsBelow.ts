import { useEffect, useMemo, useState } from 'react';

/** Longer than the gap between two letters. */
const REST_MS = 700;

/** Enough for a flick to start on. */
const ROWS_AT_REST = 4;

/** What FlashList draws at most, with its reserve. Rows beyond these cost nothing to add. */
const SCREENS_DRAWN = 2;

interface FirstScreen {
  /** How many rows it holds. */
  screenful: number;
  /** It has drawn them all. Rows that came sooner would hold it up, and stand in its place. */
  drawn: boolean;
  /** The list has not been scrolled. */
  atTop: boolean;
}

interface RowsBelow<Row> {
  rows: Row[];
  /** How many more will come one at a time. */
  toCome: number;
}

/**
 * The rows under a list's first screen. FlashList draws the first that it is given, in sight or
 * not. So they come one at a time: a few when typing rests, and the others with the first scroll.
 */
export function useRowsBelow<Row>(
  wanted: readonly Row[],
  { screenful, drawn, atTop }: FirstScreen,
): RowsBelow<Row> {
  const [{ rows, count }, setGiven] = useState({ rows: wanted, count: 0 });

  const singly = Math.min(screenful * SCREENS_DRAWN + 1, rows.length - screenful);
  const toCome = Math.max(0, singly - count);
  const isEnough = toCome === 0 || (atTop && count >= ROWS_AT_REST);

  // Always from a timer, so that the list's data never changes in a deferred render.
  useEffect(() => {
    function give(count: number, waitMs = 0): () => void {
      const timer = setTimeout(() => setGiven({ rows: wanted, count }), waitMs);

      return () => clearTimeout(timer);
    }

    if (rows !== wanted) return give(atTop ? 0 : count);
    if (drawn && !isEnough) return give(count + 1, atTop && count === 0 ? REST_MS : 0);
  }, [wanted, rows, count, isEnough, drawn, atTop]);

  return useMemo(
    () => ({ rows: rows.slice(screenful, toCome > 0 ? screenful + count : undefined), toCome }),
    [rows, screenful, count, toCome],
  );
}
