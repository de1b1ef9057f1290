import { ApiError } from '@/src/lib/api/errors';

import { backoffMs } from './backoff';
import type { Round } from './round';

const PULL_EVERY_MS = 60_000;

/** Sets the wait between rounds: a minute while all is well, and a growing one while they fail. */
export class Pace {
  private failuresInARow = 0;

  waitAfter({ delivered, queuedMore, failure }: Round): number {
    if (delivered || !failure) this.failuresInARow = 0;
    if (!failure) return queuedMore ? 0 : PULL_EVERY_MS;

    this.failuresInARow += 1;
    const askedMs = failure.error instanceof ApiError ? failure.error.retryAfterMs : 0;

    return Math.max(backoffMs(this.failuresInARow), askedMs);
  }
}
