import { aLineOffer } from '../../support/lineOffers';
import { type Area, onSome, someRoute } from './area';

export const lineOffers: Area = {
  actions: {
    offerLine: {
      make: ({ dice }) => ({ ...aLineOffer(someRoute(dice), 4 + dice.below(5)), id: dice.id() }),
      refusals: ['too_many_offers'],
    },
    withdrawLine: onSome('lineOffer', ({ id }) => ({ id })),
  },

  records: {
    lineOffer: { chosen: ({ id, routeId, line }) => [id, routeId, line] },
  },
};
