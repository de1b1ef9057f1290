import { checkInApi } from '@cengia/core/checkins';

import { aCheckIn } from '../../support/factories';
import { anyMember, type Attempt, type Cast, ownerOnly, type Rules } from '../rule';

async function onCheckIn({ owner }: Cast, body?: object): Promise<Attempt> {
  return { params: await owner.call(checkInApi.create, { body: aCheckIn() }), body };
}

export const rules: Rules = {
  'POST /checkins': anyMember(() => ({ body: aCheckIn() })),
  'PUT /checkins/:id': ownerOnly((cast) => onCheckIn(cast, { rating: 3 })),
  'DELETE /checkins/:id': ownerOnly(onCheckIn),
};
