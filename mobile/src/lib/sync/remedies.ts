import { kindOf, targetOf } from './kinds';
import type { PendingWrite } from './pendingWrites';

type Fields = Record<string, unknown>;
type AnyWrite = Pick<PendingWrite, 'kind' | 'payload'>;

/** What the writes that came after a refused one make of it. */
export type Remedy =
  /** They leave it nothing to do. */
  | { is: 'replaced' }
  /** They have corrected its fields. */
  | { is: 'repaired'; payload: unknown }
  /** They create the record that it lacked, so it must go after them. */
  | { is: 'early' };

/** A change names its fields as the create does, under `changes` or beside its key. */
function fieldsOf(payload: unknown): Fields {
  const whole = payload as Fields & { changes?: Fields };

  return whole.changes ?? whole;
}

function withFields(payload: unknown, fields: Fields): unknown {
  return fieldsOf(payload) === payload ? fields : { ...(payload as Fields), changes: fields };
}

function isSameRecord(a: AnyWrite, b: AnyWrite): boolean {
  return targetOf(a) === targetOf(b);
}

/** Whether a later write is to the same record, or creates or removes one that it is part of. */
export function bearsOn(later: AnyWrite, earlier: AnyWrite): boolean {
  const kind = kindOf(earlier);
  // A photo outlives its check-in.
  const wholes = kind.upload ? [] : (kind.parents?.(earlier.payload) ?? []);

  return (
    isSameRecord(later, earlier) ||
    (kindOf(later).effect !== 'change' && wholes.includes(targetOf(later)))
  );
}

function replaces(later: PendingWrite, refused: PendingWrite): boolean {
  const { effect, outlastsCreate } = kindOf(refused);

  switch (kindOf(later).effect) {
    case 'remove':
      return true;
    case 'create':
      return isSameRecord(later, refused) && !outlastsCreate;
    case 'change':
      return (
        effect === 'change' &&
        Object.keys(fieldsOf(refused.payload)).every((name) => name in fieldsOf(later.payload))
      );
  }
}

/** Undefined if the refusal stands, for the member to retry or discard. */
export function remedyFor(refused: PendingWrite, queue: PendingWrite[]): Remedy | undefined {
  const later = queue.filter((write) => write.seq > refused.seq && bearsOn(write, refused));

  if (later.some((write) => replaces(write, refused))) return { is: 'replaced' };
  if (later.some((write) => kindOf(write).effect === 'create')) return { is: 'early' };

  const sent = fieldsOf(refused.payload);
  const latest: Fields = Object.assign({}, sent, ...later.map(({ payload }) => fieldsOf(payload)));
  const corrected = Object.fromEntries(Object.keys(sent).map((name) => [name, latest[name]]));

  if (JSON.stringify(corrected) === JSON.stringify(sent)) return undefined;

  return { is: 'repaired', payload: withFields(refused.payload, corrected) };
}

/** A write and the later changes to its record, which must stay behind it. */
export function withFollowers(write: PendingWrite, queue: PendingWrite[]): PendingWrite[] {
  const later = queue.filter((other) => other.seq > write.seq && isSameRecord(other, write));

  return [write, ...later.filter((other) => kindOf(other).effect === 'change')];
}
