import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { users } from '../../tables/members';
import { changes, receipts } from '../../tables/sync';

const ownReceipt = eq(receipts.userId, sql.placeholder('userId'));
const ownBlock = and(eq(changes.userId, sql.placeholder('userId')), eq(changes.type, 'block'));

const receiptsOf = prepared((db) => db.select().from(receipts).where(ownReceipt));
const everBlockedBy = prepared((db) => db.select({ id: changes.id }).from(changes).where(ownBlock));

/**
 * What sync keeps for other members can name these: someone's block, or a group's old owner. It
 * goes one member at a time, since there is a receipt for every write ever made.
 */
export async function removeMentions({ db }: Context, userIds: string[]): Promise<void> {
  const anyOfThem = new RegExp(userIds.join('|'));

  for (const member of db.select({ userId: users.id }).from(users).all()) {
    await letRequestsIn();

    for (const { key, request, reply } of receiptsOf(db).all(member)) {
      if (!anyOfThem.test(request + reply)) continue;

      const mention = and(ownReceipt, eq(receipts.key, key));
      db.delete(receipts).where(mention).run(member);
    }

    for (const { id } of everBlockedBy(db).all(member)) {
      if (!anyOfThem.test(id)) continue;

      const tombstone = and(ownBlock, eq(changes.id, id));
      db.delete(changes).where(tombstone).run(member);
    }
  }
}
