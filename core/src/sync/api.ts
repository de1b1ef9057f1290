import { z } from 'zod';

import { type Endpoints, pageOf } from '../api';

/** On a write: the epoch that the phone last pulled in. */
export const EPOCH_HEADER = 'sync-epoch';

/** The highest number that the phone has seen, from which the server can tell that it has lost data. */
export const CURSOR_HEADER = 'sync-cursor';

/**
 * On the reply to a write: its number in the sequence. On a write that gives back what the server has
 * lost: that stamp. It then undoes nothing later.
 */
export const STAMP_HEADER = 'sync-stamp';

/** The answer to a write from another epoch. The phone must pull before it sends. */
export const STALE_EPOCH_STATUS = 412;

/** The answer to a repeat of a write that was made, if its record has gone since. */
export const DELETED_SINCE = 'deleted_since';

/** The answer to a write that lacks another member's record, which a restore may have lost. */
export const NOT_BACK_YET = 'not_back_yet';

/** No backup is kept for longer, as members are promised when they delete their account. */
export const BACKUP_MAX_DAYS = 30;

/**
 * Where in the sequence a record was last `created` and `removed`, and each field last edited. After
 * a restore, they tell which of two copies is the newer.
 */
export const stampsSchema = z.record(z.string(), z.int());
export type Stamps = z.infer<typeof stampsSchema>;

// The type is open, so that an older app keeps what a newer server sends until it can read it.
export const changeSchema = z.object({
  seq: z.int(),
  type: z.string(),
  id: z.string(),
  /** Null when the record was deleted, or the member may no longer see it. */
  record: z.unknown(),
  stamps: stampsSchema.optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncApi = {
  pull: {
    method: 'GET',
    path: '/sync',
    summary: "The member's records that changed after the `seq` given as `cursor`",
    access: 'member',
    query: z.object({ cursor: z.coerce.number<number | string>().int().min(0).default(0) }),
    reply: pageOf(changeSchema).extend({
      /** Changes when the server is restored from a backup. */
      epoch: z.int(),
    }),
  },
} as const satisfies Endpoints;
