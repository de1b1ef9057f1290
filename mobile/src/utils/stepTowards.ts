/**
 * The wanted rows, with only the first few of those that are not shown yet. An old row keeps the
 * place of one that is still to come, so that the list does not blink.
 */
export function stepTowards<Row>(
  wanted: readonly Row[],
  shown: readonly Row[],
  mostNew: number,
): readonly Row[] {
  const stillToCome = wanted.filter((row) => !shown.includes(row)).slice(mostNew);

  return wanted.flatMap((row, place) => {
    if (!stillToCome.includes(row)) return [row];

    const old = shown[place];

    return old === undefined || wanted.includes(old) ? [] : [old];
  });
}
