import { idParams } from '@cengia/core/fields';
import { newTipSchema, tipApi, tipFormSchema } from '@cengia/core/tips';

import type { Draft } from '@/src/lib/sync/draft';

import { parentsOfCopy } from './copies';
import { type RecordKey, type Subject, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `tip:${id}`;
}

async function subject(
  { id, text }: { id: string; text?: string },
  draft: Draft,
): Promise<Subject> {
  const tip = await draft.get('tip', id);

  return { routeId: tip?.routeId, text: text ?? tip?.text };
}

export const tipKinds = {
  createTip: writeKind({
    payload: newTipSchema,
    effect: 'create',
    target,
    parents: parentsOfCopy,
    subject: ({ routeId, text }) => ({ routeId, text }),
    apply: (tip, draft, made) => draft.add('tip', tip.id, { ...tip, ...made, status: 'visible' }),
    send: (body, call) => call(tipApi.create, { body }),
    resend: (lost) => lost.created('tip', (tip) => tip.status === 'visible' && tip),
  }),

  editTip: writeKind({
    payload: idParams.extend(tipFormSchema.shape),
    effect: 'change',
    target,
    subject,
    apply: ({ id, text }, draft) => draft.patch('tip', id, { text }),
    send: ({ id, text }, call) => call(tipApi.edit, { params: { id }, body: { text } }),
    resend: (lost) => lost.edited('tip', ['text'], (tip) => tip),
  }),

  removeTip: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject,
    apply: ({ id }, draft) => draft.remove('tip', id),
    send: (params, call) => call(tipApi.remove, { params }),
    resend: (lost) => lost.removed('tip', (id) => ({ id })),
  }),
};
