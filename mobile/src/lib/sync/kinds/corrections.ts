import { correctionApi, newCorrectionSchema } from '@cengia/core/corrections';
import { idParams } from '@cengia/core/fields';

import { type RecordKey, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `correction:${id}`;
}

export const correctionKinds = {
  suggestCorrection: writeKind({
    payload: newCorrectionSchema,
    effect: 'create',
    target,
    subject: ({ routeId, note }) => ({ routeId, text: note ?? undefined }),
    apply: ({ basedOn = {}, ...correction }, draft, made) =>
      draft.add('correction', correction.id, { ...correction, ...made, basedOn, status: 'open' }),
    send: (body, call) => call(correctionApi.create, { body }),
    // An accepted one waits again only on a server that has lost its changes too.
    resend: (lost) =>
      lost.created('correction', (correction) => correction.status !== 'declined' && correction),
  }),

  withdrawCorrection: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: async ({ id }, draft) => ({ routeId: (await draft.get('correction', id))?.routeId }),
    apply: ({ id }, draft) => draft.remove('correction', id),
    send: (params, call) => call(correctionApi.withdraw, { params }),
    resend: (lost) => lost.removed('correction', (id) => ({ id })),
  }),
};
