import { idParams } from '@cengia/core/fields';
import { lineOfferApi, newLineOfferSchema } from '@cengia/core/lineOffers';

import { type RecordKey, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `lineOffer:${id}`;
}

export const lineOfferKinds = {
  offerLine: writeKind({
    payload: newLineOfferSchema,
    effect: 'create',
    target,
    subject: ({ routeId }) => ({ routeId }),
    apply: (offer, draft, made) =>
      draft.add('lineOffer', offer.id, { ...offer, ...made, status: 'open' }),
    send: (body, call) => call(lineOfferApi.create, { body }),
    // An accepted one waits again only on a server that has lost its track too.
    resend: (lost) => lost.created('lineOffer', (offer) => offer.status !== 'declined' && offer),
  }),

  withdrawLine: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: async ({ id }, draft) => ({ routeId: (await draft.get('lineOffer', id))?.routeId }),
    apply: ({ id }, draft) => draft.remove('lineOffer', id),
    send: (params, call) => call(lineOfferApi.withdraw, { params }),
    resend: (lost) => lost.removed('lineOffer', (id) => ({ id })),
  }),
};
