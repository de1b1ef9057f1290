import type { OwnRecord, RecordType } from '@cengia/core/sync';

import type { Context } from '../context';
import type { Api } from '../http/api';

/** Each gives a record as this member's phones should hold it, or nothing if they should not. */
export type RecordLoaders = {
  [Type in RecordType]?: (ctx: Context, userId: string, id: string) => OwnRecord<Type> | undefined;
};

/** What a feature folder offers the server. */
export interface Feature {
  /** Registers its endpoints. */
  serve?: (api: Api) => void | Promise<void>;
  /** Loads its records for sync. */
  records?: RecordLoaders;
  /** Removes all that it holds of a member, inside the transaction that deletes the account. */
  forget?: (ctx: Context, userId: string) => void;
  /** Clears what has expired. */
  tidy?: (ctx: Context, features: readonly Feature[]) => void | Promise<void>;
}
