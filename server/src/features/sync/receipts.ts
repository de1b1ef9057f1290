import { doneSchema, type Endpoint } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import {
  DELETED_SINCE,
  EPOCH_HEADER,
  recordSchemas,
  STALE_EPOCH_STATUS,
  STAMP_HEADER,
} from '@cengia/core/sync';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import type { Write } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { redo } from '../../records/redoing';
import { latestRun, nextSeq } from '../../records/sequence';
import type { AnyRecords } from '../../records/syncedRecords';
import { receipts } from '../../tables/sync';
import { currentEpoch } from './epochs';
import { awaitingOthers } from './notBackYet';

const KEY_MAX_LENGTH = 200;

const slots = {
  userId: sql.placeholder('userId'),
  key: sql.placeholder('key'),
  request: sql.placeholder('request'),
  recordId: sql.placeholder('recordId'),
  seq: sql.placeholder('seq'),
};

const hasKey = and(eq(receipts.userId, slots.userId), eq(receipts.key, slots.key));

const receiptByKey = oncePer((db: Db) => db.select().from(receipts).where(hasKey).prepare());
const saveReceipt = oncePer((db: Db) => db.insert(receipts).values(slots).prepare());

/** What a receipt notes of a reply, and how a repeat is answered from that. */
interface Replies {
  recordIdOf: (reply: unknown) => string;
  again: (ctx: Context, receipt: typeof receipts.$inferSelect) => unknown;
}

function repliesOf(kinds: AnyRecords[], { path, reply }: Endpoint, again?: () => unknown): Replies {
  if (again) return { recordIdOf: () => '', again };
  if (reply === doneSchema) return { recordIdOf: () => '', again: () => ({}) };

  const records = kinds.find(({ type }) => recordSchemas[type] === reply);
  if (!records) throw new Error(`${path} replies with no record, so it must be given \`again\``);

  return {
    recordIdOf: (record) => records.idOf(record as object),

    again(ctx, { userId, recordId }) {
      const record = records.read(ctx, userId, recordId);
      if (!record) throw new Refusal(410, DELETED_SINCE, 'This was saved, and deleted since');

      return record;
    },
  };
}

/** A write from before a restore may build on records that are not back yet. */
function refuseStaleEpoch(ctx: Context, headers: FastifyRequest['headers']): void {
  const epoch = headers[EPOCH_HEADER];

  if (epoch !== undefined && epoch !== String(currentEpoch(ctx))) {
    throw new Refusal(STALE_EPOCH_STATUS, 'stale_epoch', 'The server was restored: sync first');
  }
}

/** A write with a stamp was made before a restore, and yields to what its member has done since. */
function change(ctx: Context, write: Write): unknown {
  const { caller, headers } = write.request;
  if (headers[STAMP_HEADER] === undefined) return write.change();

  const stamp = Number(headers[STAMP_HEADER]);
  if (!Number.isSafeInteger(stamp)) throw new Refusal(400, 'invalid', 'Sync-Stamp: not a number');

  // One from the future would outrank every later change.
  const past = Math.min(stamp, latestRun(ctx).last);

  return redo({ stamp: past, source: 'phone', yieldsTo: caller?.id }, write.change);
}

/**
 * Runs a change, and remembers its `Idempotency-Key` in the caller's transaction. A repeat changes
 * nothing, so it cannot undo what came in between. It gets the record as that stands now: a stored
 * reply would keep words that their author has since replaced or deleted.
 */
export function changeOnce(ctx: Context, kinds: AnyRecords[], write: Write): unknown {
  const { caller, headers, method, url } = write.request;
  const replies = repliesOf(kinds, write.endpoint, write.again);

  refuseStaleEpoch(ctx, headers);

  const key = headers['idempotency-key'];
  if (!caller || !key) return change(ctx, write);

  if (key.length > KEY_MAX_LENGTH) {
    throw new Refusal(400, 'invalid', `Idempotency-Key: at most ${KEY_MAX_LENGTH} characters`);
  }

  const [userId, request] = [caller.id, `${method} ${url}`];
  const receipt = receiptByKey(ctx.db).get({ userId, key });

  if (receipt && receipt.request !== request) {
    throw new Refusal(422, 'key_reused', 'This Idempotency-Key was for another call');
  }

  const reply = receipt ? replies.again(ctx, receipt) : awaitingOthers(ctx, write, change);
  const seq = receipt ? receipt.seq : nextSeq(ctx);

  if (!receipt) {
    saveReceipt(ctx.db).run({ userId, key, request, seq, recordId: replies.recordIdOf(reply) });
  }
  if (seq !== null) write.response.header(STAMP_HEADER, seq);

  return reply;
}
