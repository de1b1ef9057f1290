import type { OnProgress } from '@cengia/core/importing';
import { useEffect, useRef, useState } from 'react';

/** The work lets the screen draw, and take a tap, this often. */
const PAUSE_EVERY_MS = 80;

export interface LongWork {
  /** Null while nothing is under way. */
  share: number | null;
  /** Gives nothing if it was cancelled. */
  run: <Result>(work: (onProgress: OnProgress) => Promise<Result>) => Promise<Result | undefined>;
  cancel: () => void;
}

function pacing(signal: AbortSignal, show: (share: number) => void): OnProgress {
  let pausedAt = -Infinity;

  return async (share) => {
    if (signal.aborted) throw new Error('Cancelled');
    if (performance.now() - pausedAt < PAUSE_EVERY_MS) return;

    show(share);
    await new Promise((resume) => setTimeout(resume));
    pausedAt = performance.now();
  };
}

/** Work that shows its progress, and ends when it is cancelled or its screen is left. */
export function useLongWork(): LongWork {
  const [share, setShare] = useState<number | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setShare(null);
  }

  function run<Result>(
    work: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | undefined> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setShare(0);

    return work(pacing(signal, setShare))
      .then(
        (result) => (signal.aborted ? undefined : result),
        (error: unknown) => (signal.aborted ? undefined : Promise.reject(error)),
      )
      .finally(() => signal.aborted || setShare(null));
  }

  return { share, run, cancel };
}
