/** A change that a restore has lost, as it is made again. */
interface Redoing {
  /** Its number in the sequence when it was first made. */
  stamp: number;
  /** A phone sends it, or it was noted beside the backups. */
  source: 'phone' | 'journal';
  /** The member whose later changes it must not undo. */
  yieldsTo?: string;
}

// A change never awaits, so there is one at a time.
let current: Redoing | undefined;

export function redoing(): Redoing | undefined {
  return current;
}

export function redo<Result>(what: Redoing | undefined, change: () => Result): Result {
  const outer = current;
  current = what;

  try {
    return change();
  } finally {
    current = outer;
  }
}

/** For what follows from a change. It is as old as that change, and yields to nothing. */
export function inConsequence(work: () => void): void {
  redo(current && { ...current, yieldsTo: undefined }, work);
}
