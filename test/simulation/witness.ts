import { errorSchema } from '@cengia/core/api';
import { idParams } from '@cengia/core/fields';
import { STALE_EPOCH_STATUS } from '@cengia/core/sync';

import { kindOf } from '../../mobile/src/lib/sync/kinds';
import type { PendingWrite } from '../../mobile/src/lib/sync/pendingWrites';
import type { Answer } from '../support/memoryHost';
import { actions } from './actions';
import type { StoredRecord } from './model';

function targetOf(write: PendingWrite): string {
  return kindOf(write).target(write.payload);
}

/** Unlike a favourite or a review, such a record cannot be made anew once it is deleted. */
function createsWithOwnId(write: PendingWrite): boolean {
  const { data } = idParams.safeParse(write.payload);

  return kindOf(write).effect === 'create' && !!data && targetOf(write).endsWith(data.id);
}

function describe(write: PendingWrite): string {
  return `${write.kind} ${targetOf(write)}${write.stamp === null ? '' : ' again'}`;
}

/** Watches a history from outside, and keeps what the checks need in order to judge it. */
export class Witness {
  /** Everything that happened, for the report of a failure. */
  readonly story: string[] = [];
  readonly faults: string[] = [];
  /** Every write that the member made. */
  readonly writes: PendingWrite[] = [];
  /** The writes that must still reach the server. */
  readonly owed = new Map<string, PendingWrite>();
  /** The writes that should have taken effect, in their order of arrival. No restore undoes one. */
  readonly effective: PendingWrite[] = [];
  /** What the phones had pulled at each restore. */
  readonly heldAtRestore: StoredRecord[] = [];
  /** The ids of records whose creation the member gave up. */
  readonly givenUp = new Set<string>();
  wasRestored = false;

  private readonly creators = new Map<string, Set<string>>();
  private readonly everAccepted = new Set<string>();
  private readonly discardedWrites: PendingWrite[] = [];
  /** Records that were given back after newer ones had taken their room. */
  private readonly crowdedOut = new Set<string>();
  private accepted = new Set<string>();
  private acceptedAtBackup: string[] = [];
  private readonly latestSeq = new Map<string, number>();

  /** The writes that a restore has left with more than one right outcome. */
  get inDoubt(): PendingWrite[] {
    if (!this.wasRestored) return [];

    // One that arrived unheard, and was discarded, returns only if a phone had pulled it.
    const orphaned = this.discardedWrites.filter(({ id }) => this.everAccepted.has(id));

    const open = this.effective.filter(
      (write) =>
        this.hasRival(write) ||
        this.isBarred(write) ||
        this.wasGivenUpForRoom(write) ||
        this.cameAgainAfterCreate(write) ||
        actions[write.kind]?.skipsWhatIsThere?.(write.payload),
    );

    return [...orphaned, ...open];
  }

  private hasRival(write: PendingWrite): boolean {
    const phones = this.creators.get(targetOf(write))?.size ?? 0;

    return phones > 1 && !!actions[write.kind]?.firstWins?.(write.payload);
  }

  /** A limit holds after a restore too, and the member may then discard the refused record. */
  private wasGivenUpForRoom(write: PendingWrite): boolean {
    const target = targetOf(write);

    return this.crowdedOut.has(target) && this.discardedWrites.map(targetOf).includes(target);
  }

  private isBarred(write: PendingWrite): boolean {
    return this.effective
      .slice(0, this.effective.indexOf(write))
      .some(({ kind }) => kind === actions[write.kind]?.barredBy);
  }

  /** A queued removal that is sent again undoes a later create only if that is back by then. */
  private cameAgainAfterCreate(write: PendingWrite): boolean {
    if (kindOf(write).effect !== 'remove') return false;

    const ids = this.effective.map(({ id }) => id);

    return this.effective
      .slice(ids.indexOf(write.id), ids.lastIndexOf(write.id))
      .some((other) => kindOf(other).effect === 'create' && targetOf(other) === targetOf(write));
  }

  note(line: string): void {
    this.story.push(line);
  }

  made(sender: string, write: PendingWrite): void {
    this.note(`${sender} saves ${write.kind} ${JSON.stringify(write.payload)}`);

    for (const earlier of this.owed.values()) {
      const cancelled = kindOf(write).cancelsCreate && targetOf(earlier) === targetOf(write);
      if (cancelled && kindOf(earlier).effect === 'create') this.owed.delete(earlier.id);
    }

    if (actions[write.kind]?.firstWins) {
      this.creators.set(targetOf(write), new Set(this.creators.get(targetOf(write))).add(sender));
    }

    this.writes.push(write);
    this.owed.set(write.id, write);
  }

  discarded(writes: PendingWrite[]): void {
    for (const write of writes) {
      this.note(`  ${write.kind} is discarded`);
      this.discardedWrites.push(write);
      this.owed.delete(write.id);
      if (kindOf(write).effect === 'create') this.givenUp.add(targetOf(write).replace(/\w+:/, ''));
    }
  }

  answered(sender: string, write: PendingWrite | undefined, { status, data }: Answer): void {
    const code = status === 200 ? '' : errorSchema.parse(data).code;
    const line = `${sender}: ${write ? describe(write) : 'pull'} ${status} ${code}`;
    this.note(`  ${line}`);

    if (status === 400 || status >= 429) this.faults.push(line);
    if (!write || status === 401 || status === STALE_EPOCH_STATUS) return;
    if (this.accepted.has(write.id)) return;

    const wasCreated = this.everAccepted.has(write.id) && createsWithOwnId(write);

    if (this.owed.delete(write.id)) this.checkOrder(sender, write);
    if (status === 200) this.everAccepted.add(write.id);
    if (status === 200) this.accepted.add(write.id);

    const breaksARule = !!actions[write.kind]?.refusals?.includes(code);
    if (write.stamp !== null && breaksARule) this.crowdedOut.add(targetOf(write));

    // It only gives back what was done earlier, so a deletion in between stands.
    if (write.stamp !== null || wasCreated) return;

    // Any other refusal is right only if the write would have changed nothing.
    const revives = code === 'deleted' && kindOf(write).effect === 'create';
    if (!revives && !breaksARule) this.effective.push(write);
  }

  backedUp(): void {
    this.acceptedAtBackup = [...this.accepted];
  }

  restored(queued: PendingWrite[], held: StoredRecord[]): void {
    this.wasRestored = true;
    this.accepted = new Set(this.acceptedAtBackup);
    this.heldAtRestore.push(...held);
    this.latestSeq.clear();

    for (const write of queued) {
      if (!this.accepted.has(write.id)) this.owed.set(write.id, write);
    }
  }

  private checkOrder(sender: string, write: PendingWrite): void {
    const lane = `${sender} ${targetOf(write)}`;
    const overtaken = write.seq < (this.latestSeq.get(lane) ?? -Infinity);

    if (overtaken) this.faults.push(`${lane}: ${write.kind} came after a later write`);
    this.latestSeq.set(lane, write.seq);
  }
}
