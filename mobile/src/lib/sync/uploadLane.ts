import type { CallApi } from '@/src/lib/api/client';

import { nextTurn, UPLOADS_TURN } from './order';
import { unsentWrites } from './queue';
import type { OwnStore } from './store';

/** An upload was broken off for something more urgent, through no fault of its own. */
export class GaveWay extends Error {}

/** An upload can fill a weak link for minutes, so it is broken off when a small write waits. */
export class UploadLane {
  private current: AbortController | null = null;
  private holders = 0;

  constructor(private readonly store: OwnStore) {}

  async run(call: CallApi, send: (call: CallApi) => Promise<unknown>): Promise<void> {
    this.current = new AbortController();
    const { signal } = this.current;

    try {
      // Either may have come about since the sender read the queue.
      if (this.isHeld()) this.giveWay();
      await this.giveWayToSmallWrites();
      await send((endpoint, input, options) => call(endpoint, input, { ...options, signal }));
    } catch (error) {
      throw signal.aborted ? new GaveWay() : error;
    } finally {
      this.current = null;
    }
  }

  async giveWayToSmallWrites(): Promise<void> {
    const { current } = this;

    if (current && nextTurn(await this.store.read(unsentWrites)) < UPLOADS_TURN) current.abort();
  }

  /** Keeps the link free of uploads until the work is done. */
  async holdDuring(work: () => Promise<void>): Promise<void> {
    this.holders += 1;
    this.giveWay();

    try {
      await work();
    } finally {
      this.holders -= 1;
    }
  }

  isHeld(): boolean {
    return this.holders > 0;
  }

  giveWay(): void {
    this.current?.abort();
  }
}
