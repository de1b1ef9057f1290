import { MAX_ATTEMPTS } from './backoff';
import { kindOf } from './kinds';
import type { PendingWrite } from './pendingWrites';

/** Writes that have not been sent, and what therefore has to wait. Feed it the queue in order. */
export class Holds {
  private readonly targets = new Set<string>();
  private readonly uncreated = new Set<string>();
  private readonly inBatches = new Set<string>();
  private readonly stillNeeded = new Set<string>();

  add(write: PendingWrite): void {
    const kind = kindOf(write);
    const target = kind.target(write.payload);

    this.targets.add(target);
    for (const other of kind.others?.(write.payload) ?? []) this.inBatches.add(other);
    if (kind.effect === 'create') this.uncreated.add(target);
    if (write.state === 'failed') return;

    for (const parent of kind.parents?.(write.payload) ?? []) this.stillNeeded.add(parent);
  }

  /** For a write that is not held: what it creates can be built on again. */
  pass(write: PendingWrite): void {
    const kind = kindOf(write);

    if (kind.effect === 'create') this.uncreated.delete(kind.target(write.payload));
  }

  /** Whether the write makes no sense without a record that a held write creates. */
  orphans(write: PendingWrite): boolean {
    const kind = kindOf(write);
    const parents = kind.parents?.(write.payload) ?? [];
    const needs = kind.effect === 'change' ? [kind.target(write.payload), ...parents] : parents;

    return needs.some((key) => this.uncreated.has(key));
  }

  delays(write: PendingWrite): boolean {
    const kind = kindOf(write);
    const target = kind.target(write.payload);
    const removesTooSoon = kind.effect === 'remove' && this.stillNeeded.has(target);

    const written = [target, ...(kind.others?.(write.payload) ?? [])];
    const needed = [...written, ...(kind.parents?.(write.payload) ?? [])];
    // A photo also waits for changes to its check-in, which may make that private.
    const awaited = kind.upload ? needed : written;
    const isBehind =
      awaited.some((key) => this.targets.has(key)) || needed.some((key) => this.inBatches.has(key));

    return isBehind || removesTooSoon || this.orphans(write);
  }
}

/** The ids of the writes that cannot go until a failed one is retried or discarded. */
export function heldByFailures(queue: PendingWrite[]): Set<string> {
  const holds = new Holds();
  const held = new Set<string>();

  for (const write of queue) {
    if (holds.delays(write)) held.add(write.id);
    if (write.state === 'failed' || held.has(write.id)) holds.add(write);
  }

  return held;
}

/** The first turn at which uploads go. */
export const UPLOADS_TURN = MAX_ATTEMPTS;

/** Small writes go before uploads, and among each the least tried go first. */
export function turnOf(write: PendingWrite): number {
  return (kindOf(write).upload ? UPLOADS_TURN : 0) + write.attempts;
}

/** The earliest turn among writes that wait for no other. Infinity if none can be sent. */
export function nextTurn(queue: PendingWrite[]): number {
  const holds = new Holds();
  let turn = Infinity;

  for (const write of queue) {
    if (write.state !== 'failed' && !holds.delays(write)) turn = Math.min(turn, turnOf(write));
    holds.add(write);
  }

  return turn;
}
