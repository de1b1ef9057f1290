import type { Context } from '../context';
import type { Api } from '../http/api';
import type { RecordSources } from './sync/sources';

/** What a feature folder offers the server. */
export interface Feature {
  /** Registers its endpoints. */
  serve?: (api: Api) => void | Promise<void>;
  /** Where sync finds its records. */
  records?: RecordSources;
  /** Removes all that it holds of a member, inside the transaction that deletes the account. */
  forget?: (ctx: Context, userId: string) => void;
  /** Clears what has expired. */
  tidy?: (ctx: Context, features: readonly Feature[]) => void | Promise<void>;
}
