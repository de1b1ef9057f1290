import { retryUnanswered } from './queue';
import type { OwnStore } from './store';

/**
 * A write that failed for want of an answer starts again by itself, but only once the link has
 * broken and come back. On the same link, it would use up its attempts over and over.
 */
export class FailedWrites {
  private readonly onThisLink = new Set<string>();

  constructor(private readonly store: OwnStore) {}

  add(writeId: string): void {
    this.onThisLink.add(writeId);
  }

  linkBroke(): void {
    this.onThisLink.clear();
  }

  /** False if there were none. */
  retryFromEarlierLinks(): Promise<boolean> {
    return retryUnanswered(this.store, this.onThisLink);
  }
}
