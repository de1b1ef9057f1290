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

/**
 * The rows under a list's first screen. FlashList draws the first that it is given, in sight or
 * not. So they come one at a time: a few when typing rests, and the others with the first scroll.
 */
export function useRowsBelow<Row>(rows: Row[], { screenful, drawn, atTop }: FirstScreen): Row[] {
  const [given, setGiven] = useState({ rows, count: 0 });
  if (given.rows !== rows) setGiven({ rows, count: atTop ? 0 : given.count });

  const { count } = given;
  const isWhole = count > screenful * SCREENS_DRAWN;
  const isEnough = isWhole || screenful + count >= rows.length || (atTop && count >= ROWS_AT_REST);

  useEffect(() => {
    if (!drawn || isEnough) return;

    const waitMs = atTop && count === 0 ? REST_MS : 0;
    const timer = setTimeout(() => setGiven({ rows, count: count + 1 }), waitMs);

    return () => clearTimeout(timer);
  }, [rows, count, isEnough, drawn, atTop]);

  return useMemo(
    () => rows.slice(screenful, isWhole ? undefined : screenful + count),
    [rows, screenful, count, isWhole],
  );
}
