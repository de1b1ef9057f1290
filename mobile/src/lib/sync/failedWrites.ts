import { HOUR_MS } from '@cengia/core/days';

import { UNREACHABLE } from '@/src/lib/api/errors';

import type { PendingWrite } from './pendingWrites';
import { retry, unsentWrites } from './queue';
import type { OwnStore } from './store';

/** The longest day. A wait beyond it was worked out by a clock that has since been put back. */
const LONGEST_WAIT_MS = 25 * HOUR_MS;

/**
 * Some failed writes start again by themselves. One over a daily limit does at the time that the
 * server named. One that got no answer does once the link has broken and come back: on the same
 * link, it would use up its attempts over and over.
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
  async retryDue(): Promise<boolean> {
    const queue = await this.store.read(unsentWrites);
    const ids = queue.filter((write) => this.isDue(write)).map(({ id }) => id);

    if (ids.length > 0) await retry(this.store, ids);

    return ids.length > 0;
  }

  private isDue({ id, state, error, retryAt }: PendingWrite): boolean {
    if (state !== 'failed') return false;
    if (retryAt === null) return error?.code === UNREACHABLE && !this.onThisLink.has(id);

    const waitMs = Date.parse(retryAt) - Date.now();

    return waitMs <= 0 || waitMs > LONGEST_WAIT_MS;
  }
}
