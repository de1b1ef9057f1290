import { favouriteApi, favouriteKeySchema, newFavouriteSchema } from '@cengia/core/favourites';

import { parentsOfCopy } from './copies';
import { type RecordKey, type Subject, writeKind } from './kind';

function target({ routeId }: { routeId: string }): RecordKey {
  return `favourite:${routeId}`;
}

function subject({ routeId }: { routeId: string }): Subject {
  return { routeId };
}

export const favouriteKinds = {
  addFavourite: writeKind({
    payload: newFavouriteSchema,
    effect: 'create',
    target,
    parents: parentsOfCopy,
    subject,
    apply: (given, draft, made) => draft.add('favourite', given.routeId, { ...given, ...made }),
    send: (body, call) => call(favouriteApi.add, { body }),
    resend: (lost) => lost.created('favourite', (favourite) => favourite),
  }),

  removeFavourite: writeKind({
    payload: favouriteKeySchema,
    effect: 'remove',
    target,
    subject,
    apply: ({ routeId }, draft) => draft.remove('favourite', routeId),
    send: (params, call) => call(favouriteApi.remove, { params }),
    resend: (lost) => lost.removed('favourite', (routeId) => ({ routeId })),
  }),
};
