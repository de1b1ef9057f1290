import { inviteCodeSchema } from '@cengia/core/groups';
import {
  answerChangesSchema,
  kitTickSchema,
  outingAnswerSchema,
  outingApi,
} from '@cengia/core/outings';
import type { OwnRecord } from '@cengia/core/sync';

import type { Draft } from '@/src/lib/sync/draft';

import { type RecordKey, type Subject, writeKind } from './kind';
import { dropOwnPart, outingSubject } from './outings';

const keySchema = outingAnswerSchema.pick({ outingId: true });

interface Key {
  outingId: string;
}

function target({ outingId }: Key): RecordKey {
  return `outingAnswer:${outingId}`;
}

function parents({ outingId }: Key): RecordKey[] {
  return [`outing:${outingId}`];
}

function subject({ outingId: id }: Key, draft: Draft): Promise<Subject> {
  return outingSubject({ id }, draft);
}

export const outingAnswerKinds = {
  joinOuting: writeKind({
    // A link gives the code and nothing more.
    payload: inviteCodeSchema.extend(keySchema.partial().shape),
    effect: 'create',
    target: ({ outingId, inviteCode }) => target({ outingId: outingId ?? inviteCode }),
    // The outing comes with the next pull.
    apply: () => Promise.resolve(),
    send: ({ inviteCode }, call) => call(outingApi.join, { body: { inviteCode } }),
    resend(lost) {
      const codes = new Map(lost.held('outing').map(({ id, inviteCode }) => [id, inviteCode]));

      function joining({
        outingId,
        byLink,
      }: OwnRecord<'outingAnswer'>): (Key & { inviteCode: string }) | false {
        const inviteCode = codes.get(outingId);

        return byLink && typeof inviteCode === 'string' && { outingId, inviteCode };
      }

      return [
        ...lost.created('outingAnswer', joining),
        ...lost.edited('outingAnswer', ['byLink'], joining),
      ];
    },
  }),

  answerOuting: writeKind({
    payload: keySchema.extend({ changes: answerChangesSchema }),
    effect: 'change',
    // Joining gives no answer, so it does not replace one.
    outlastsCreate: true,
    target,
    parents,
    subject: async (answer, draft) => ({
      ...(await subject(answer, draft)),
      text: answer.changes.note ?? undefined,
    }),
    async apply({ outingId, changes }, draft) {
      if (!(await draft.get('outing', outingId))) return;

      const unanswered = { outingId, answer: null, note: null, byLink: false };

      await draft.add('outingAnswer', outingId, unanswered);
      await draft.patch('outingAnswer', outingId, changes);
    },
    send: ({ outingId: id, changes }, call) =>
      call(outingApi.answer, { params: { id }, body: changes }),
    resend: (lost) => [
      ...lost.created('outingAnswer', ({ outingId, answer, note }) => ({
        outingId,
        changes: { ...(answer && { answer }), note },
      })),
      ...lost.edited(
        'outingAnswer',
        ['answer'],
        ({ outingId, answer }) => answer !== null && { outingId, changes: { answer } },
      ),
      ...lost.edited('outingAnswer', ['note'], ({ outingId }, changes) => ({ outingId, changes })),
    ],
  }),

  tickKit: writeKind({
    payload: kitTickSchema,
    effect: 'change',
    target: ({ outingId, item }) => `kitTick:${outingId}/${item}`,
    parents: (key) => [...parents(key), target(key)],
    subject,
    async apply(tick, draft) {
      const { outingId, item } = tick;

      if (await draft.get('outing', outingId)) {
        await draft.put('kitTick', `${outingId}/${item}`, tick);
      }
    },
    send: ({ outingId: id, item, packed }, call) =>
      call(outingApi.tickKit, { params: { id, item }, body: { packed } }),
    resend: (lost) => [
      ...lost.created('kitTick', (tick) => tick),
      ...lost.edited('kitTick', ['packed'], (tick) => tick),
    ],
  }),

  leaveOuting: writeKind({
    payload: keySchema,
    effect: 'remove',
    target,
    subject,
    async apply({ outingId }, draft) {
      const { groupId } = (await draft.get('outing', outingId)) ?? {};
      const isShownByGroup = groupId && (await draft.get('group', groupId));

      await dropOwnPart(outingId, draft);
      if (!isShownByGroup) await draft.remove('outing', outingId);
    },
    send: ({ outingId: id }, call) => call(outingApi.leave, { params: { id } }),
    resend: (lost) => lost.removed('outingAnswer', (outingId) => ({ outingId })),
  }),
};
