import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { CallApi } from '@/src/lib/api/client';
import { hasStatus } from '@/src/lib/api/errors';
import type { Connection } from '@/src/lib/services/connection';

import { FailedWrites } from './failedWrites';
import { Pace } from './pace';
import { type Link, Round } from './round';
import type { OwnStore } from './store';
import { UploadLane } from './uploadLane';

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
  /** Awaited after each pull that has gone all the way through. */
  onPulled: () => Promise<void>;
}

/** Decides when to send and pull, and runs one round at a time. */
export class Syncer {
  readonly status = createStore<SyncStatus>(() => ({ signInNeeded: false, error: null }));

  private readonly rounds = new Mutex();
  private readonly pace = new Pace();
  private readonly closing = new AbortController();
  private readonly link: Link;
  private readonly failedWrites: FailedWrites;
  private readonly stopWatching: () => void;

  /** All who ask while one round runs share the next. */
  private nextRound: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** After a failed send, until the timer or the member ends the wait. */
  private sendingPaused = false;
  private signIns = 0;

  constructor(private readonly options: SyncerOptions) {
    const { store, call, connection } = options;
    const { signal } = this.closing;

    this.link = {
      call: (endpoint, input, given) => call(endpoint, input, { signal, ...given }),
      isUp: () => connection.isOnline() && !signal.aborted,
      uploads: new UploadLane(store),
    };
    this.failedWrites = new FailedWrites(store);
    this.stopWatching = connection.subscribe(() => this.failedWrites.linkBroke());
  }

  /** Runs a round without waiting out a pause. It never rejects: `status` says how it went. */
  now(): Promise<void> {
    this.sendingPaused = false;

    return this.soon();
  }

  /** Like `now`, for a member who is waiting for the result: uploads go on afterwards. */
  async aheadOfUploads(): Promise<void> {
    await this.link.uploads.holdDuring(() => this.now());
    void this.soon();
  }

  /** Runs work while no round does, ahead of any uploads. A round follows it. */
  async betweenRounds(work: () => Promise<void>): Promise<void> {
    try {
      await this.link.uploads.holdDuring(() => this.rounds.runExclusive(work));
    } finally {
      void this.soon();
    }
  }

  /** After a new write. It keeps to a pause, so that quick taps do not use up the retries. */
  soon(): Promise<void> {
    // A queue that cannot be read is for the round to report.
    this.link.uploads.giveWayToSmallWrites().catch(() => undefined);

    this.nextRound ??= this.rounds.runExclusive(async () => {
      this.nextRound = null;
      if (this.mayRun()) await this.runRound();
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
    this.link.uploads.giveWay();
    await this.rounds.runExclusive(() => clearTimeout(this.timer));
  }

  private mayRun(): boolean {
    return this.link.isUp() && !this.sendingPaused && !this.status.getState().signInNeeded;
  }

  private async runRound(): Promise<void> {
    const { store, onPulled } = this.options;
    const round = new Round(store, this.link, this.failedWrites, onPulled);
    const signInsBefore = this.signIns;

    clearTimeout(this.timer);
    await round.run();

    const error = round.failure?.error ?? null;
    // The answer to an old token can arrive after a new sign-in.
    const signInNeeded = hasStatus(error, 401) && this.signIns === signInsBefore;

    this.sendingPaused = round.failure?.step === 'send' && this.link.isUp();
    this.status.setState({ error, signInNeeded });
    this.timer = setTimeout(() => void this.now(), this.pace.waitAfter(round));

    if (round.delivered) this.options.onDelivered();
  }
}
