import { oncePer } from '@cengia/core/memo';
import type { RecordType } from '@cengia/core/sync';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { Refusal } from '../http/refusal';
import { changes } from '../tables/sync';
import { redoing } from './redoing';
import { nextSeq } from './sequence';

/** Bound as it is given. Drizzle would encode it anew for each of a group's fifty members. */
function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

const key = { userId: given('userId'), type: given('type'), id: given('id') };

/** A change that is made again after a restore lowers no stamp. */
const latestStamps = sql`json_patch(coalesce(stamps, '{}'), (
  select json_group_object(key, value) from json_each(excluded.stamps)
  where value >= coalesce(stamps ->> key, 0)
))`;

const saveChange = oncePer((db: Db) =>
  db
    .insert(changes)
    .values({ ...key, seq: given('seq'), stamps: given('stamps') })
    .onConflictDoUpdate({
      target: [changes.userId, changes.type, changes.id],
      set: {
        seq: sql`excluded.seq`,
        stamps: latestStamps,
      },
    })
    .prepare(),
);

const changeByKey = oncePer((db: Db) =>
  db
    .select({ stamps: changes.stamps })
    .from(changes)
    .where(and(eq(changes.userId, key.userId), eq(changes.type, key.type), eq(changes.id, key.id)))
    .prepare(),
);

/**
 * Has these members' phones fetch this record again, or drop it if they no longer find it. `events`
 * are stamped: the fields that were set, or that it was `created` or `removed`.
 */
export function markChanged(
  ctx: Context,
  members: string | string[],
  type: RecordType,
  id: string,
  events: string[] = [],
): void {
  const seq = nextSeq(ctx);
  const stamp = redoing()?.stamp ?? seq;
  const stamps = JSON.stringify(Object.fromEntries(events.map((event) => [event, stamp])));

  for (const userId of [members].flat()) saveChange(ctx.db).run({ userId, type, id, seq, stamps });
}

/** Whether one of these events came after the write that a phone sends again after a restore. */
export function cameLater(ctx: Context, type: RecordType, id: string, events: string[]): boolean {
  const { stamp = 0, yieldsTo: userId } = redoing() ?? {};
  const stamps = userId && changeByKey(ctx.db).get({ userId, type, id })?.stamps;

  return !!stamps && events.some((event) => (stamps[event] ?? 0) > stamp);
}

export function outdated(): Refusal {
  return new Refusal(410, 'outdated', 'This has been changed again since');
}

/** Refuses such a write if one of them did. */
export function yieldTo(ctx: Context, type: RecordType, id: string, events: string[]): void {
  if (cameLater(ctx, type, id, events)) throw outdated();
}

export function isStamped(
  ctx: Context,
  userId: string,
  type: RecordType,
  id: string,
  event: string,
): boolean {
  return event in (changeByKey(ctx.db).get({ userId, type, id })?.stamps ?? {});
}

/** Whether the member ever had this record. If so and it is missing now, it was deleted. */
export function everHad(ctx: Context, userId: string, type: RecordType, id: string): boolean {
  return changeByKey(ctx.db).get({ userId, type, id }) !== undefined;
}
