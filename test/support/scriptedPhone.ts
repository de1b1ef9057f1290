import type { CheckIn } from '@cengia/core/checkins';
import type { InternalAxiosRequestConfig } from 'axios';

import { Account } from '../../mobile/src/lib/auth/account';
import type { Write } from '../../mobile/src/lib/sync/kinds';
import type { PendingWrite } from '../../mobile/src/lib/sync/pendingWrites';
import { enqueue, unsentWrites } from '../../mobile/src/lib/sync/queue';
import { aCheckIn } from './factories';
import { type Answer, memoryHost, type Wire } from './memoryHost';

type Script = (request: InternalAxiosRequestConfig) => Answer | Promise<Answer>;

export const MADE = { userId: 'ada', createdAt: '2025-07-01T10:00:00.000Z' };

export function refusal(status: number, code = 'refused'): Answer {
  return { status, data: { code, message: `Refused with ${status}` } };
}

export function noAnswer(): never {
  throw new Error('No answer');
}

export const accepted: Answer = { status: 200, data: { ...aCheckIn(), ...MADE } };

/** A member's account against a server whose answers a test sets. */
export class ScriptedPhone {
  account!: Account;
  onSend: Script = () => accepted;
  onPull: Script = () => ({ status: 200, data: { items: [], next: null, epoch: 0 } });
  readonly sent: InternalAxiosRequestConfig[] = [];

  private readonly wire: Wire = async (request) => {
    if (request.method === 'get') return this.onPull(request);
    this.sent.push(request);

    return this.onSend(request);
  };

  readonly host = memoryHost(this.wire);

  /** Called again, it is a launch after the app was killed. */
  async launch(): Promise<this> {
    this.account = await Account.open(this.host, { memberId: MADE.userId, token: 'token' });

    return this;
  }

  /** Queues writes, and runs one round. */
  async write(...writes: Write[]): Promise<void> {
    await enqueue(this.account.store, writes);
    await this.account.sync.soon();
  }

  unsent(): Promise<PendingWrite[]> {
    return this.account.store.read(unsentWrites);
  }

  logbook(): Promise<CheckIn[]> {
    return this.account.store.read((draft) => draft.all('checkIn'));
  }
}
