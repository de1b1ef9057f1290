/**
 * The wanted rows, with only the first few of those that are not shown yet. An old row keeps the
 * place of one that is still to come, so that the list does not blink.
 */
export function stepTowards<Row extends { id: string }>(
  wanted: readonly Row[],
  shown: readonly Row[],
  mostNew: number,
): readonly Row[] {
  // By id, since a sync brings a row again as another object.
  const holds = (rows: readonly Row[], row: Row): boolean => rows.some(({ id }) => id === row.id);
  const stillToCome = wanted.filter((row) => !holds(shown, row)).slice(mostNew);

  return wanted.flatMap((row, place) => {
    if (!stillToCome.includes(row)) return [row];

    const old = shown[place];

    return old === undefined || holds(wanted, old) ? [] : [old];
  });
}
