import { type Change, isRecordType, recordSchemas, syncApi } from '@cengia/core/sync';
import { eq, sql as raw } from 'drizzle-orm';

import type { CallApi } from '../api/client';
import type { Draft } from './draft';
import { rebase } from './rebase';
import { recoverFromRestore } from './restore';
import type { OwnStore } from './store';
import { pendingWrites, records, syncPosition } from './tables';

type Position = typeof syncPosition.$inferSelect;

interface Pulled extends Position {
  changes: Change[];
}

/** Every page. A server that was restored meanwhile is read again from the start. */
async function fetchChanges(call: CallApi, from: Position): Promise<Pulled> {
  const pulled: Pulled = { ...from, changes: [] };

  for (let more = true; more;) {
    const { items, next, epoch } = await call(syncApi.pull, { query: { cursor: pulled.cursor } });
    if (epoch !== pulled.epoch && pulled.cursor > 0)
      return fetchChanges(call, { epoch, cursor: 0 });

    // Checked, but kept as sent: a later release can then read fields that this one does not know.
    for (const { type, record } of items) {
      if (record && isRecordType(type)) recordSchemas[type].parse(record);
    }

    pulled.changes.push(...items);
    pulled.cursor = items.at(-1)?.seq ?? pulled.cursor;
    pulled.epoch = epoch;
    more = next !== null;
  }

  return pulled;
}

/** Stores records as the server has them. Screens see them after the next `rebase`. */
export async function confirm({ sql }: Draft, changes: Omit<Change, 'seq'>[]): Promise<void> {
  await sql.run(raw`
    insert into ${records} (type, id, confirmed)
    select value ->> 'type', value ->> 'id', value ->> 'record'
    from json_each(${JSON.stringify(changes)}) where true
    on conflict do update set confirmed = excluded.confirmed
  `);
}

/** Brings the server's changes, and keeps unsent ones on top. It never runs beside a send. */
export async function pullChanges(store: OwnStore, call: CallApi): Promise<void> {
  const [from = { epoch: null, cursor: 0 }] = await store.read(({ sql }) =>
    sql.select().from(syncPosition),
  );
  const { changes, ...position } = await fetchChanges(call, from);
  const restored = from.epoch !== null && from.epoch !== position.epoch;

  await store.change(async (draft) => {
    if (restored) await recoverFromRestore(store, draft, changes, from.cursor);

    const settled = await draft.sql
      .delete(pendingWrites)
      .where(eq(pendingWrites.state, 'delivered'))
      .returning({ id: pendingWrites.id });
    if (changes.length === 0 && settled.length === 0 && !restored) return;

    await confirm(draft, changes);
    await draft.sql.update(syncPosition).set(position);
    await rebase(draft, store.memberId);
  });
}
