/** Awaited often, with the share of the work that is done. What it throws ends the work. */
export type OnProgress = (share: number) => Promise<void> | void;

const ITEMS_A_STEP = 50;

/** For a part of some work, from one share of it to another. */
export function stretch(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + share * (to - from));
}

/** A `map` that a screen can show the progress of, and cancel. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  change: (item: Item, at: number) => Result,
  onProgress: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];

  for (const [at, item] of items.entries()) {
    if (at % ITEMS_A_STEP === 0) await onProgress(at / items.length);
    results.push(change(item, at));
  }

  return results;
}
