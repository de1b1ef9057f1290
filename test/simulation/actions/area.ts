import type { OwnRecord, RecordType } from '@cengia/core/sync';

import type { Folder } from '../../../mobile/src/lib/services/files';
import type { Draft } from '../../../mobile/src/lib/sync/draft';
import type { Write, WriteName } from '../../../mobile/src/lib/sync/kinds';
import type { PendingWrite } from '../../../mobile/src/lib/sync/pendingWrites';
import { BENINI, TRIDENTINA } from '../../support/factories';
import type { Dice } from '../dice';
import type { Neighbour } from '../neighbour';

/** What the member has before them. */
export interface Moment {
  dice: Dice;
  /** The records that this phone shows. */
  draft: Draft;
  folder: Folder;
  neighbour: Neighbour;
  /** By this phone's clock. */
  today: string;
}

export interface Action<Payload> {
  /** A payload, or nothing if no screen would offer this write just now. */
  make(moment: Moment): Payload | undefined | Promise<Payload | undefined>;
  /** The codes of the rules that may turn it down although it would have changed something. */
  refusals?: string[];
  /** Whether it gives values that it keeps only if it is the first of two creates to arrive. */
  firstWins?(payload: Payload): boolean;
  /** It passes over what the server has, which after a restore another phone may not have given back yet. */
  skipsWhatIsThere?(payload: Payload): boolean;
  /** A kind of write that bars it. After a rollback it can arrive first, and is then undone. */
  barredBy?: string;
  /** For a change: whether it makes its record, as a create does. */
  creates?(payload: Payload): boolean;
  /** For a create that takes other records away. */
  undoes?: true;
  /** For a kind that shows no result by itself: the kind whose result it has. */
  resultLike?: WriteName;
  /** Or that result itself, where no kind has it. */
  result?(draft: Draft, neighbour: Neighbour): Promise<void>;
  /** Whether the phone is right to settle it without a call, given all the member's writes. */
  needNotArrive?(payload: Payload, writes: PendingWrite[]): boolean;
}

export interface RecordRule<Row> {
  /** What tells it from others of its type, if not its id. */
  identity?(record: Row): string;
  /** The values that members choose, on which the server must agree with a write's `apply`. */
  chosen(record: Row): unknown[];
  /** Those of them that no restore changes, if not all. */
  lasting?(record: Row): unknown[];
  /** Whether a restored server may be right not to take it back. */
  mayNotReturn?(record: Row): boolean;
}

/** One area's part in the simulation. */
export interface Area {
  actions: { [Each in Write as Each['kind']]?: Action<Each['payload']> };
  /** Kinds of another area that its own records need, which chance would seldom bring along. */
  alsoMakes?: Write['kind'][];
  records: { [Type in RecordType]?: RecordRule<OwnRecord<Type>> };
}

/** One of few, so that the phones often write about the same route. */
export function someRoute(dice: Dice): string {
  return dice.pick([TRIDENTINA.id, BENINI.id, 'at-absamer-klettersteig']);
}

export function someRating(dice: Dice): number {
  return 1 + dice.below(5);
}

/** An action on one of the records of a type that the phone shows. */
export function onSome<Type extends RecordType, Payload>(
  type: Type,
  make: (record: OwnRecord<Type>, moment: Moment) => ReturnType<Action<Payload>['make']>,
): Action<Payload> {
  return {
    async make(moment) {
      const record = moment.dice.pick(await moment.draft.all(type));

      return record && make(record, moment);
    },
  };
}
