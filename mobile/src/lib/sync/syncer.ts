import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { CallApi } from '../api/client';
import { ApiError, hasStatus } from '../api/errors';
import type { Connection } from '../services/connection';
import { backoffMs } from './backoff';
import { pullChanges } from './pull';
import { retryUnanswered } from './queue';
import { sendQueued } from './sender';
import type { OwnStore } from './store';
import { UploadLane } from './uploadLane';

const PULL_EVERY_MS = 60_000;

export interface SyncStatus {
  /** The server no longer accepts this sign-in. The queue waits for a new one. */
  signInNeeded: boolean;
  /** What ended the last round early, or null if it went through. */
  error: unknown;
}

interface SyncerOptions {
  store: OwnStore;
  call: CallApi;
  connection: Connection;
  /** Called after a round in which the server took a write. */
  onDelivered: () => void;
}

/** Decides when to send and pull: one round at a time, with longer waits after each failure. */
export class Syncer {
  readonly status = createStore<SyncStatus>(() => ({ signInNeeded: false, error: null }));

  private readonly rounds = new Mutex();
  private readonly closing = new AbortController();
  private readonly uploads: UploadLane;
  /** Writes that have failed since the last break in the link. They wait for the next, or Retry. */
  private readonly failedOnThisLink = new Set<string>();
  private readonly stopWatching: () => void;
  private nextRound: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private sendingPaused = false;
  private signIns = 0;

  constructor(private readonly options: SyncerOptions) {
    this.uploads = new UploadLane(options.store);
    this.stopWatching = options.connection.subscribe(() => this.failedOnThisLink.clear());
  }

  /** Runs a round without waiting out a pause. It never rejects: `status` says how it went. */
  now(): Promise<void> {
    this.sendingPaused = false;

    return this.soon();
  }

  /** Like `now`, for a member who is waiting for the result: uploads go on afterwards. */
  async aheadOfUploads(): Promise<void> {
    await this.uploads.holdDuring(() => this.now());
    void this.soon();
  }

  /** After a new write. It keeps to a pause, so that quick taps do not use up the retries. */
  soon(): Promise<void> {
    // A queue that cannot be read is for the round to report.
    this.uploads.giveWayToSmallWrites().catch(() => undefined);

    this.nextRound ??= this.rounds.runExclusive(async () => {
      this.nextRound = null;

      const { signInNeeded } = this.status.getState();
      if (this.isUp() && !this.sendingPaused && !signInNeeded) await this.round();
    });

    return this.nextRound;
  }

  /** Lets a queue that a lapsed sign-in has paused go on. */
  signedIn(): void {
    this.signIns += 1;
    this.status.setState({ signInNeeded: false });
  }

  /** Ends the call in flight, whose write stays queued, and waits until the store is left alone. */
  async stop(): Promise<void> {
    this.stopWatching();
    this.closing.abort();
    this.uploads.giveWay();
    await this.rounds.runExclusive(() => clearTimeout(this.timer));
  }

  private readonly isUp = (): boolean =>
    this.options.connection.isOnline() && !this.closing.signal.aborted;

  private readonly call: CallApi = (endpoint, input, options) =>
    this.options.call(endpoint, input, { signal: this.closing.signal, ...options });

  private async round(): Promise<void> {
    const { store } = this.options;
    const { call, isUp, signIns, uploads } = this;
    let waitMs = PULL_EVERY_MS;
    let sending = true;
    let delivered = false;

    const onDelivered = (): void => {
      delivered = true;
      this.failures = 0;
    };

    const onFailed = (writeId: string): void => void this.failedOnThisLink.add(writeId);

    clearTimeout(this.timer);

    try {
      let outcome;

      do {
        sending = true;
        outcome = await sendQueued(store, { call, isUp, uploads, onDelivered, onFailed });
        sending = false;

        // What a restored server lacks is in the queue now.
        if ((await pullChanges(store, call)).recovered) waitMs = 0;
        if (await retryUnanswered(store, this.failedOnThisLink)) waitMs = 0;
      } while (outcome === 'uploadsLeft');

      this.failures = 0;
      this.status.setState({ error: null });
    } catch (error) {
      // The answer to an old token can arrive after a new sign-in.
      const signInNeeded = hasStatus(error, 401) && signIns === this.signIns;

      // A server that does not even answer a pull is as good as no signal.
      if (!sending) this.failedOnThisLink.clear();

      this.failures += 1;
      this.sendingPaused = sending && this.isUp();
      this.status.setState({ error, signInNeeded });
      waitMs = Math.max(
        backoffMs(this.failures),
        error instanceof ApiError ? error.retryAfterMs : 0,
      );
    }

    this.timer = setTimeout(() => void this.now(), waitMs);
    if (delivered) this.options.onDelivered();
  }
}
