import { isDeepStrictEqual } from 'node:util';

import type { News } from '@cengia/core/inbox';
import { oncePer } from '@cengia/core/memo';
import type { OutingPerson } from '@cengia/core/outings';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found } from '../../http/refusal';
import { inConsequence } from '../../records/redoing';
import { notices } from '../../tables/inbox';
import type { OutingRow } from '../../tables/outings';
import { notify } from '../inbox/notify';
import { noticeRecords } from '../inbox/queries';
import { holdersOf, peopleOf } from './people';

type OutingNews = Extract<News, { kind: 'outing_changed' | 'outing_answered' }>;
type Change = Extract<News, { kind: 'outing_changed' }>['change'];

/** What decides where someone must be, and when. */
const ARRANGEMENTS = ['routeIds', 'meetAt', 'meetingPlace', 'plan'] as const;

/** By UTC, whose day ends after that of every mountain in the catalogue. */
export function firstComingDay(ctx: Context): string {
  return ctx.now().toISOString().slice(0, 10);
}

export function isComing(ctx: Context, { date, cancelled }: OutingRow): boolean {
  return !cancelled && date >= firstComingDay(ctx);
}

/** A notice names an outing by its first route and its day, and holds nobody's words. */
function naming({ id, routeIds, date }: OutingRow): Omit<OutingNews, 'kind'> {
  return { outingId: id, routeId: found(routeIds[0]), date };
}

const given = sql.placeholder;

const noticesOn = oncePer((db: Db) =>
  db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        eq(notices.userId, given('userId')),
        sql`${notices.actorId} is ${given('actorId')}`,
        ...['outingId', 'kind', 'change'].map(
          (name) => sql`${notices.news} ->> ${name} is ${given(name)}`,
        ),
      ),
    )
    .prepare(),
);

/** It replaces an earlier notice of the same, since a mind can be changed without end. */
function tell(ctx: Context, userId: string, news: OutingNews, actorId?: string): void {
  const subject = { change: null, ...news, userId, actorId: actorId ?? null };

  inConsequence(() => {
    for (const earlier of noticesOn(ctx.db).all(subject)) noticeRecords.remove(ctx, earlier);
    notify(ctx, userId, news, actorId);
  });
}

/** Those who cannot come hear only of a new day. `actorId` is left out where nobody chose it. */
export function announce(
  ctx: Context,
  outing: OutingRow,
  change: Change,
  actorId?: string,
  audience = holdersOf(ctx, outing),
): void {
  const staysHome = peopleOf(ctx, outing.id).filter(({ answer }) => answer === 'cant');
  const spared = change === 'moved' ? [] : staysHome.map(({ member }) => member.id);

  for (const userId of audience) {
    if (userId === outing.organiserId || spared.includes(userId)) continue;

    tell(ctx, userId, { kind: 'outing_changed', change, ...naming(outing) }, actorId);
  }
}

/** The one thing that others most need to hear of an edit, if any. */
function changeBetween(ctx: Context, before: OutingRow, after: OutingRow): Change | null {
  if (after.cancelled) return isComing(ctx, before) ? 'cancelled' : null;
  if (!isComing(ctx, before) && !isComing(ctx, after)) return null;

  if (after.date !== before.date) return 'moved';
  if (before.cancelled) return 'resumed';

  const isSame = ARRANGEMENTS.every((name) => isDeepStrictEqual(before[name], after[name]));

  return isSame ? null : 'rearranged';
}

/** To the members of a group that it has just entered, the whole outing is news. */
export function announceEdit(ctx: Context, before: OutingRow, after: OutingRow): void {
  const [earlier, holders] = [holdersOf(ctx, before), holdersOf(ctx, after)];
  const staying = holders.filter((userId) => earlier.includes(userId));
  const newcomers = holders.filter((userId) => !earlier.includes(userId));
  const change = changeBetween(ctx, before, after);

  if (change) announce(ctx, after, change, after.organiserId, staying);
  if (isComing(ctx, after)) announce(ctx, after, 'planned', after.organiserId, newcomers);
}

export function tellRemoved(ctx: Context, outing: OutingRow, userId: string): void {
  if (!isComing(ctx, outing)) return;

  tell(ctx, userId, { kind: 'outing_changed', change: 'removed', ...naming(outing) });
}

export function tellOrganiser(
  ctx: Context,
  outing: OutingRow,
  userId: string,
  answer: OutingPerson['answer'],
): void {
  if (userId === outing.organiserId || !isComing(ctx, outing)) return;

  tell(ctx, outing.organiserId, { kind: 'outing_answered', answer, ...naming(outing) }, userId);
}
