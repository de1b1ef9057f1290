import { randomUUID } from 'node:crypto';

import { localDay, shiftDay } from '@cengia/core/days';
import { type AnswerChanges, type NewOuting, type Outing, outingApi } from '@cengia/core/outings';
import { parseRecord, syncApi } from '@cengia/core/sync';

import { TRIDENTINA } from './factories';
import { recordsOf } from './records';
import type { TestMember } from './testServer';

type Caller = Pick<TestMember, 'call'>;

export function planOuting(organiser: Caller, given: Partial<NewOuting> = {}): Promise<Outing> {
  const date = shiftDay(localDay(new Date()), 3);
  const body = { id: randomUUID(), routeIds: [TRIDENTINA.id], date, ...given };

  return organiser.call(outingApi.create, { body });
}

export function joinOuting(member: Caller, { inviteCode }: Outing): Promise<Outing> {
  return member.call(outingApi.join, { body: { inviteCode: String(inviteCode) } });
}

export function answerOuting(member: Caller, params: Outing, body: AnswerChanges): Promise<Outing> {
  return member.call(outingApi.answer, { params, body });
}

/** Each call pulls only what has changed, and gives the outings that such a phone then holds. */
export function outingsOnPhone(member: Caller): () => Promise<Outing[]> {
  const held = new Map<string, Outing>();
  let cursor = 0;

  return async () => {
    const { items } = await member.call(syncApi.pull, { query: { cursor } });
    cursor = items.at(-1)?.seq ?? cursor;

    for (const { id, record } of items.filter(({ type }) => type === 'outing')) {
      if (record) held.set(id, parseRecord('outing', record));
      else held.delete(id);
    }

    return [...held.values()];
  };
}

/** What a member's inbox says of outings, such as `moved` or `rockfall`. */
export async function outingNewsOf(member: TestMember): Promise<(string | null)[]> {
  return (await recordsOf(member, 'notice')).flatMap(({ news }) => {
    if (news.kind === 'outing_changed') return [news.change];
    if (news.kind === 'outing_answered') return [news.answer];

    return news.kind === 'outing_warning' ? [news.warning] : [];
  });
}
