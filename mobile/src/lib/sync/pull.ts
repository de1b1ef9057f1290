import type { Reply } from '@cengia/core/api';
import type { Me } from '@cengia/core/members';
import { type Change, CURSOR_HEADER, isRecordType, parseRecord, syncApi } from '@cengia/core/sync';
import { eq, sql as raw } from 'drizzle-orm';

import type { CallApi } from '@/src/lib/api/client';

import type { Draft } from './draft';
import { kindOf } from './kinds';
import { pendingWrites } from './pendingWrites';
import { noteSeen, type Position, readPosition, savePosition } from './position';
import { rebase } from './rebase';
import { finishRecovery, startRecovery } from './restore';
import type { OwnStore } from './store';
import { records } from './tables';

type ChangePage = Reply<typeof syncApi.pull>;

const isDelivered = eq(pendingWrites.state, 'delivered');

/** A newer server may send a shape that screens cannot show. It is asked for again at each launch. */
function canKeep({ type, record }: Change): boolean {
  try {
    if (record !== null && isRecordType(type)) parseRecord(type, record);

    return true;
  } catch {
    return false;
  }
}

/** Stores records as sent, so that a later release can read fields that this one does not know. */
async function confirm({ sql }: Draft, changes: Change[]): Promise<void> {
  await sql.run(raw`
    insert into ${records} (type, id, confirmed, seq, stamps)
    select value ->> 'type', value ->> 'id', value ->> 'record', value ->> 'seq',
      coalesce(value ->> 'stamps', '{}')
    from json_each(${JSON.stringify(changes)}) where true
    on conflict do update
    set confirmed = excluded.confirmed, seq = excluded.seq, stamps = excluded.stamps
  `);
}

/** Until a recovery ends, screens go on showing the phone's own copies, which may be the newer. */
async function setAside({ sql }: Draft, changes: Change[]): Promise<void> {
  await sql.run(raw`
    insert into ${records} (type, id, restored)
    select value ->> 'type', value ->> 'id', value
    from json_each(${JSON.stringify(changes)}) where true
    on conflict do update set restored = excluded.restored
  `);
}

async function holdsDeliveredBatch({ sql }: Draft): Promise<boolean> {
  const kinds = await sql
    .selectDistinct({ kind: pendingWrites.kind })
    .from(pendingWrites)
    .where(isDelivered);

  return kinds.some((write) => kindOf(write).others);
}

/** Drops the writes whose results have now been pulled. False if there were none. */
async function dropDelivered({ sql }: Draft): Promise<boolean> {
  const dropped = await sql
    .delete(pendingWrites)
    .where(isDelivered)
    .returning({ id: pendingWrites.id });

  return dropped.length > 0;
}

function keepPage(store: OwnStore, page: ChangePage, from: Position): Promise<void> {
  const isLast = page.next === null;
  const endsRecovery = isLast && from.recovering;
  const latest = page.items.at(-1);

  return store.change(async (draft) => {
    if (latest) {
      const kept = page.items.filter(canKeep);
      const unreadAfter =
        from.unreadAfter ?? (kept.length < page.items.length ? from.cursor : null);

      await (from.recovering ? setAside : confirm)(draft, kept);
      await savePosition(draft, { cursor: latest.seq, unreadAfter });
      await noteSeen(draft, latest.seq);
    }

    if (endsRecovery) await finishRecovery(store, draft);
    const dropped = isLast && (await dropDelivered(draft));

    // These pages are mostly its records, which show already. It would be applied anew for each.
    if (!isLast && (await holdsDeliveredBatch(draft))) return;

    if (latest || endsRecovery || dropped) await rebase(draft, store.memberId);
  });
}

/**
 * Brings the server's changes, and keeps unsent ones on top. Each page is kept as it comes, so a
 * poor link gets there in the end. It never runs beside a send.
 */
export async function pullChanges(store: OwnStore, call: CallApi): Promise<{ recovered: boolean }> {
  for (;;) {
    const from = await store.read(readPosition);
    const headers = { [CURSOR_HEADER]: String(from.latestSeen) };
    const page = await call(syncApi.pull, { query: { cursor: from.cursor } }, { headers });

    if (page.epoch !== from.epoch) {
      await store.change((draft) => startRecovery(draft, page.epoch));
      continue;
    }

    await keepPage(store, page, from);
    if (page.next === null) return { recovered: from.recovering };
  }
}

/** Gives a new phone the member's own record ahead of its first pull. */
export function seedMember(store: OwnStore, me: Me): Promise<void> {
  return store.change(async (draft) => {
    await draft.sql
      .insert(records)
      .values({ type: 'me', id: me.id, confirmed: JSON.stringify(me) })
      .onConflictDoNothing();
    await rebase(draft, me.id);
  });
}
