import { EPOCH_HEADER, STALE_EPOCH_STATUS } from '@cengia/core/sync';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { Refusal } from '../../http/refusal';
import { receipts } from '../../tables/sync';
import { currentEpoch } from './changes';

const KEY_MAX_LENGTH = 200;

const slots = {
  userId: sql.placeholder('userId'),
  key: sql.placeholder('key'),
  request: sql.placeholder('request'),
  reply: sql.placeholder('reply'),
};

const saveReceipt = prepared((db) => db.insert(receipts).values(slots));

const receiptByKey = prepared((db) =>
  db
    .select()
    .from(receipts)
    .where(and(eq(receipts.userId, slots.userId), eq(receipts.key, slots.key))),
);

/** A write from before a restore may build on records that are not back yet. */
function refuseStaleEpoch(ctx: Context, headers: FastifyRequest['headers']): void {
  const epoch = headers[EPOCH_HEADER];

  if (epoch !== undefined && epoch !== String(currentEpoch(ctx))) {
    throw new Refusal(STALE_EPOCH_STATUS, 'stale_epoch', 'The server was restored: sync first');
  }
}

/**
 * Runs a change, and remembers its `Idempotency-Key` in the caller's transaction. A repeat gets the
 * first reply and changes nothing, so it cannot undo what came in between.
 */
export function changeOnce<Result>(
  ctx: Context,
  { caller, headers, method, url }: FastifyRequest,
  change: () => Result,
): Result {
  refuseStaleEpoch(ctx, headers);

  const key = headers['idempotency-key'];
  if (!caller || !key) return change();

  if (key.length > KEY_MAX_LENGTH) {
    throw new Refusal(400, 'invalid', `Idempotency-Key: at most ${KEY_MAX_LENGTH} characters`);
  }

  const [userId, request] = [caller.id, `${method} ${url}`];
  const receipt = receiptByKey(ctx.db).get({ userId, key });

  if (receipt?.request === request) return JSON.parse(receipt.reply) as Result;
  if (receipt) throw new Refusal(422, 'key_reused', 'This Idempotency-Key was for another call');

  const result = change();
  saveReceipt(ctx.db).run({ userId, key, request, reply: JSON.stringify(result) });

  return result;
}
