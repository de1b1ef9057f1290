import { randomUUID } from 'node:crypto';

import { TRIDENTINA } from '../../support/factories';
import { joinOuting, planOuting } from '../../support/outings';
import {
  answers,
  anyMember,
  type Attempt,
  type Cast,
  ownerOnly,
  type Rule,
  type Rules,
} from '../rule';

/** An outing that holds its organiser and one further person, who is none of the visitors. */
async function onOuting({ owner, server }: Cast, body?: object): Promise<Attempt> {
  const outing = await planOuting(owner);
  const companion = server.member(randomUUID());
  await joinOuting(companion, outing);

  return { params: { id: outing.id, userId: companion.id, item: 'helmet' }, body };
}

function unknownToOutsiders(body?: object): Rule {
  const statuses = { guest: 401, other: 404, owner: 200, moderator: 404 };

  return answers(statuses, (cast) => onOuting(cast, body));
}

export const rules: Rules = {
  'POST /outings': anyMember(() => ({
    body: { id: randomUUID(), routeIds: [TRIDENTINA.id], date: '2030-07-13' },
  })),
  'PUT /outings/:id': ownerOnly((cast) => onOuting(cast, { cancelled: true })),
  'POST /outings/:id/invite': ownerOnly(onOuting),
  'DELETE /outings/:id': ownerOnly(onOuting),
  'DELETE /outings/:id/members/:userId': ownerOnly(onOuting),

  'GET /outings/:id': unknownToOutsiders(),
  'PUT /outings/:id/answer': unknownToOutsiders({ answer: 'maybe' }),
  'PUT /outings/:id/kit/:item': unknownToOutsiders({ packed: true }),

  'POST /outings/join': anyMember(async ({ owner }) => ({ body: await planOuting(owner) })),
  // An organiser cancels or deletes, and cannot leave.
  'DELETE /me/outings/:id': answers(
    { guest: 401, other: 200, owner: 403, moderator: 200 },
    onOuting,
  ),
};
