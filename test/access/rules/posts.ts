import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { TRIDENTINA } from '../../support/factories';
import { aReview, aTip } from '../../support/posts';
import { anyMember, anyone, type Attempt, type Cast, ownerOnly, type Rules } from '../rule';

async function onReview({ owner }: Cast, body?: object): Promise<Attempt> {
  return { params: await owner.call(reviewApi.create, { body: aReview() }), body };
}

async function onTip({ owner }: Cast, body?: object): Promise<Attempt> {
  return { params: await owner.call(tipApi.create, { body: aTip() }), body };
}

export const rules: Rules = {
  'GET /routes/:id/reviews': anyone(() => ({ params: TRIDENTINA })),
  'POST /reviews': anyMember(() => ({ body: aReview() })),
  'PUT /reviews/:id': ownerOnly((cast) => onReview(cast, { rating: 1 })),
  'DELETE /reviews/:id': ownerOnly(onReview),

  'GET /routes/:id/tips': anyone(() => ({ params: TRIDENTINA })),
  'POST /tips': anyMember(() => ({ body: aTip() })),
  'PUT /tips/:id': ownerOnly((cast) => onTip(cast, { text: 'Start late.' })),
  'DELETE /tips/:id': ownerOnly(onTip),
};
