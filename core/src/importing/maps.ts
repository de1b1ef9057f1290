/** Adds an item to the list that a map holds under a key. */
export function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);

  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** A logbook repeats its names, places and partners, so each is worked out once. */
export function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();

  return (text) => {
    if (!results.has(text)) results.set(text, work(text));

    return results.get(text) as Result;
  };
}
