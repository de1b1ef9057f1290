import {
  checkInApi,
  checkInChangesSchema,
  completeCheckIn,
  isTick,
  newCheckInSchema,
  withWholeDate,
} from '@cengia/core/checkins';
import { idParams } from '@cengia/core/fields';

import type { Draft } from '@/src/lib/sync/draft';

import { type RecordKey, type Subject, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `checkIn:${id}`;
}

async function subject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  return { routeId: (await draft.get('checkIn', id))?.routeId };
}

export const checkInKinds = {
  createCheckIn: writeKind({
    payload: newCheckInSchema,
    effect: 'create',
    target,
    subject: ({ routeId, note }) => ({ routeId, text: note ?? undefined }),
    async apply(given, draft, made) {
      const checkIn = completeCheckIn(given);
      const logged = isTick(checkIn)
        ? await draft.where('checkIn', 'routeId', checkIn.routeId)
        : [];

      if (logged.length === 0) await draft.add('checkIn', checkIn.id, { ...checkIn, ...made });
    },
    send: (body, call) => call(checkInApi.create, { body }),
    resend: (lost) => lost.created('checkIn', (checkIn) => checkIn),
  }),

  editCheckIn: writeKind({
    payload: idParams.extend({ changes: checkInChangesSchema }),
    effect: 'change',
    target,
    subject: async (edit, draft) => ({
      ...(await subject(edit, draft)),
      text: edit.changes.note ?? undefined,
    }),
    async apply({ id, changes }, draft) {
      const checkIn = await draft.get('checkIn', id);

      if (checkIn) await draft.patch('checkIn', id, withWholeDate(changes, checkIn));
    },
    send: ({ id, changes }, call) => call(checkInApi.edit, { params: { id }, body: changes }),
    resend: (lost) =>
      lost.edited('checkIn', checkInChangesSchema.keyof().options, (checkIn, changes) => ({
        id: checkIn.id,
        changes: withWholeDate(changes, checkIn),
      })),
  }),

  removeCheckIn: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject,
    apply: ({ id }, draft) => draft.remove('checkIn', id),
    send: (params, call) => call(checkInApi.remove, { params }),
    resend: (lost) => lost.removed('checkIn', (id) => ({ id })),
  }),
};
