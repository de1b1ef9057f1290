import type { FailedWrites } from './failedWrites';
import { pullChanges } from './pull';
import { sendQueued } from './sender';
import type { OwnStore } from './store';

/** The way to the server. */
export type Link = Pick<Parameters<typeof sendQueued>[1], 'call' | 'isUp' | 'uploads'>;

type Step = 'send' | 'pull';

/** One go at sending the queue and pulling the server's changes, and how it went. */
export class Round {
  /** The server took at least one write. */
  delivered = false;
  /** Writes joined the queue after it was sent. */
  queuedMore = false;
  /** What ended the round early. */
  failure: { step: Step; error: unknown } | null = null;

  private step: Step = 'send';

  constructor(
    private readonly store: OwnStore,
    private readonly link: Link,
    private readonly failedWrites: FailedWrites,
    private readonly onPulled: () => Promise<void>,
  ) {}

  /** Never rejects. */
  async run(): Promise<void> {
    try {
      let uploadsLeft;

      do {
        uploadsLeft = await this.send();
        await this.pull();
      } while (uploadsLeft);
    } catch (error) {
      this.failure = { step: this.step, error };

      // A server that does not even answer a pull is as good as no signal.
      if (this.step === 'pull') this.failedWrites.linkBroke();
    }
  }

  /** True if it stopped short of some uploads. */
  private async send(): Promise<boolean> {
    this.step = 'send';

    const outcome = await sendQueued(this.store, {
      ...this.link,
      onDelivered: () => {
        this.delivered = true;
      },
      onFailed: (writeId) => this.failedWrites.add(writeId),
    });

    return outcome === 'uploadsLeft';
  }

  private async pull(): Promise<void> {
    this.step = 'pull';

    // After a recovery, what the restored server lacks is in the queue.
    const { recovered } = await pullChanges(this.store, this.link.call);
    await this.onPulled();
    const retried = await this.failedWrites.retryDue();

    if (recovered || retried) this.queuedMore = true;
  }
}
