import type { Context } from '../context';
import type { Steps } from '../db/transaction';
import type { Api } from '../http/api';
import type { AnyRecords } from '../records/syncedRecords';

/** What a feature folder offers the server. No hook may count on another feature's going first. */
export interface Feature {
  /** Registers its endpoints. */
  serve?: (api: Api, features: readonly Feature[]) => void | Promise<void>;
  /** Its kinds of record. Phones pull them, and they are erased with their owner's account. */
  records?: AnyRecords[];
  /** Before a pull: brings a member up to date with what concerned too many to do at once. */
  catchUp?: (ctx: Context, userId: string) => void;
  /** Removes the few rows of a member that are not records, as their account is deleted. */
  forget?: (ctx: Context, userId: string) => void;
  /** Takes a deleted member out of what they share with others, before their records are erased. */
  leave?: (ctx: Context, userId: string) => Steps;
  /** Clears what has expired. */
  tidy?: (ctx: Context, features: readonly Feature[]) => void | Promise<void>;
}

export function recordsOf(features: readonly Feature[]): AnyRecords[] {
  return features.flatMap(({ records }) => records ?? []);
}
