import { Mutex } from 'async-mutex';

/** Runs the work whenever asked, but never twice at once. All who ask during a run share the next. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  const turns = new Mutex();
  let next: Promise<void> | null = null;

  return () => {
    next ??= turns.runExclusive(() => {
      next = null;

      return work();
    });

    return next;
  };
}
