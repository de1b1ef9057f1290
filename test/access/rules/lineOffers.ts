import { aLineOffer, offerLine } from '../../support/lineOffers';
import { anyMember, moderatorOnly, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'POST /line-offers': anyMember(() => ({ body: aLineOffer() })),
  'DELETE /line-offers/:id': ownerOnly(async ({ owner }) => ({ params: await offerLine(owner) })),

  'GET /moderation/line-offers': moderatorOnly(),
  'PUT /moderation/line-offers/:id': moderatorOnly(async ({ owner }) => ({
    params: await offerLine(owner),
    body: { status: 'declined' },
  })),
};
