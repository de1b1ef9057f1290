import type { InternalAxiosRequestConfig } from 'axios';

import type { PendingWrite } from '../../mobile/src/lib/sync/pendingWrites';
import type { Answer } from '../support/memoryHost';
import type { Dice } from './dice';
import type { SimulatedServer } from './server';
import type { Witness } from './witness';

const FATES = {
  arrives: 30,
  requestLost: 2,
  requestLate: 2,
  replyLost: 3,
  repeated: 2,
  repeatedLate: 6,
  serverError: 2,
  tooManyRequests: 1,
  appKilled: 2,
  overtaken: 3,
};

interface Parcel {
  request: InternalAxiosRequestConfig;
  /** Missing for a pull. */
  write: PendingWrite | undefined;
  sender: string;
}

/** What can befall a phone while it waits for an answer. */
interface Mishaps {
  /** Never settles. */
  kill: () => Promise<never>;
  meanwhile: () => Promise<void>;
}

function busy(status: number, code: string): Answer {
  return { status, data: { code, message: 'Try again' } };
}

/** Carries requests to the server, badly. */
export class Network {
  /** While it is set, this befalls every request. */
  onlyFate: keyof typeof FATES | null = null;
  private readonly stragglers: Parcel[] = [];

  constructor(
    private readonly server: SimulatedServer,
    private readonly witness: Witness,
    private readonly dice: Dice,
  ) {}

  async carry(parcel: Parcel, { kill, meanwhile }: Mishaps): Promise<Answer> {
    const fate = this.onlyFate ?? this.dice.weighted(FATES);
    if (fate !== 'arrives') this.witness.note(`  ${parcel.write?.kind ?? 'pull'}: ${fate}`);

    if (fate === 'requestLate' || fate === 'repeatedLate') this.stragglers.push(parcel);
    if (fate === 'requestLate' || fate === 'requestLost') throw new Error('No answer');
    if (fate === 'serverError') return busy(503, 'server_error');
    if (fate === 'tooManyRequests') return busy(429, 'too_many_requests');

    if (fate === 'repeated') await this.deliver(parcel);
    const answer = await this.deliver(parcel);

    if (fate === 'replyLost') throw new Error('No answer');
    if (fate === 'appKilled') return kill();
    if (fate === 'overtaken') await meanwhile();

    return parcel.write || this.onlyFate ? answer : this.cutShort(answer);
  }

  /** Lets in the requests that have been on their way since long ago. */
  async deliverStragglers(): Promise<void> {
    for (const parcel of this.dice.shuffled(this.stragglers.splice(0))) await this.deliver(parcel);
  }

  dropStragglers(): void {
    this.stragglers.length = 0;
  }

  private async deliver({ request, write, sender }: Parcel): Promise<Answer> {
    const answer = await this.server.answer(request);
    this.witness.answered(sender, write, answer);

    return answer;
  }

  /** Ends a pull's page early, as the server does when it has hundreds of changes to send. */
  private cutShort(answer: Answer): Answer {
    const page = answer.data as { items?: { seq: number }[] };
    const items = page.items?.slice(0, 1 + this.dice.below(8)) ?? [];
    if (items.length === (page.items?.length ?? 0)) return answer;

    return { ...answer, data: { ...page, items, next: String(items.at(-1)?.seq) } };
  }
}
