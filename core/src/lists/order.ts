import { LAST_POSITION, type List, type ListItem } from './schema';

interface Placed {
  position: number;
}

/** The place after all the others. A phone sends it, so that a late write still lands there. */
export function nextPosition(siblings: readonly Placed[]): number {
  const last = Math.max(-1, ...siblings.map(({ position }) => position));

  return Math.min(last + 1, LAST_POSITION);
}

/** Two phones can pick the same position. The key then decides, and not who was heard first. */
function inOrder<Row extends Placed>(rows: readonly Row[], keyOf: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => a.position - b.position || (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function sortLists<Row extends Pick<List, 'id' | 'position'>>(lists: readonly Row[]): Row[] {
  return inOrder(lists, ({ id }) => id);
}

export function sortListItems(items: readonly ListItem[]): ListItem[] {
  return inOrder(items, ({ routeId }) => routeId);
}

/** The rows whose position a new order changes. Rows that it does not name stay where they are. */
export function repositioned<Row extends Placed>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  order: readonly string[],
): Row[] {
  return rows.flatMap((row) => {
    const position = order.indexOf(keyOf(row));

    return position === -1 || position === row.position ? [] : [{ ...row, position }];
  });
}
