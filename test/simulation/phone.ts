import { closeSession } from '@cengia/server/features/auth/sessions';
import { sha256 } from '@cengia/server/sha256';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';

import { Account } from '../../mobile/src/lib/auth/account';
import type { Write } from '../../mobile/src/lib/sync/kinds';
import { type PendingWrite, pendingWrites } from '../../mobile/src/lib/sync/pendingWrites';
import { discard, enqueue, retry, withDependents } from '../../mobile/src/lib/sync/queue';
import { type MemoryHost, memoryHost, type Wire } from '../support/memoryHost';
import type { Dice } from './dice';
import type { Network } from './network';
import type { SimulatedServer } from './server';
import type { Witness } from './witness';

export const MEMBER = 'Ada';

export interface Surroundings {
  server: SimulatedServer;
  network: Network;
  witness: Witness;
  dice: Dice;
  /** What the member does while a phone waits for an answer. */
  meanwhile: () => Promise<void>;
}

/** The app's real account, queue and syncer, on SQLite in memory. */
export class SimulatedPhone {
  account!: Account;
  clockErrorMs = 0;
  readonly host: MemoryHost;
  private token = '';
  /** Set while a round runs. */
  private onKilled: (() => void) | null = null;

  private constructor(
    readonly name: string,
    private readonly around: Surroundings,
  ) {
    this.host = memoryHost(this.wire, () => around.dice.id());
  }

  static async signedIn(name: string, around: Surroundings): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(name, around);
    await phone.signIn();

    return phone;
  }

  async signIn(): Promise<void> {
    const { token, user } = this.around.server.signIn(MEMBER);

    this.token = token;
    this.account ??= await Account.open(this.host, { memberId: user.id, token });
    await this.account.renew(token, user);
  }

  expireSignIn(): void {
    closeSession(this.around.server.ctx, sha256(this.token));
  }

  /** Makes `Date` tell this phone's time. */
  pickUp(): void {
    vi.setSystemTime(this.around.server.clock.now + this.clockErrorMs);
  }

  /** Delivered writes too. */
  queue(): Promise<PendingWrite[]> {
    return this.account.store.read(({ sql }) =>
      sql.select().from(pendingWrites).orderBy(pendingWrites.seq),
    );
  }

  async failed(): Promise<string[]> {
    return (await this.queue()).filter(({ state }) => state === 'failed').map(({ id }) => id);
  }

  async save(write: Write): Promise<void> {
    await enqueue(this.account.store, [write]);

    const queued = (await this.queue()).at(-1);
    if (queued?.kind !== write.kind) throw new Error(`${write.kind} was not queued`);
    this.around.witness.made(this.name, queued);
  }

  async retryAll(): Promise<void> {
    await retry(this.account.store, await this.failed());
  }

  async discard(id: string): Promise<void> {
    this.around.witness.discarded(withDependents(await this.queue(), id));
    await discard(this.account.store, id);
  }

  /** One round. If the app is killed in it, that account hangs for good and a new one opens. */
  async sync(): Promise<void> {
    if (this.onKilled) return;

    const killing = new Promise<'killed'>((resolve) => {
      this.onKilled = () => resolve('killed');
    });

    if ((await Promise.race([this.account.sync.now(), killing])) === 'killed') {
      this.account = await Account.open(this.host, {
        memberId: this.account.id,
        token: this.token,
      });
    }
    this.onKilled = null;
  }

  private readonly wire: Wire = async (request) => {
    const key = request.headers.get('Idempotency-Key');
    const [write] = key
      ? await this.account.store.read(({ sql }) =>
          sql
            .select()
            .from(pendingWrites)
            .where(eq(pendingWrites.id, `${key}`)),
        )
      : [];

    return this.around.network.carry(
      { request, write, sender: this.name },
      {
        kill: () => new Promise(() => this.onKilled?.()),
        meanwhile: this.around.meanwhile,
      },
    );
  };
}
