import { aCorrection, aNewRoute, suggest } from '../../support/corrections';
import { TRIDENTINA } from '../../support/factories';
import { anyMember, moderatorOnly, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'POST /routes': moderatorOnly(() => ({ body: aNewRoute() })),
  'PUT /routes/:id': moderatorOnly(() => ({ params: TRIDENTINA, body: { hut: 'Test hut' } })),

  'POST /corrections': anyMember(() => ({ body: aCorrection() })),
  'DELETE /corrections/:id': ownerOnly(async ({ owner }) => ({ params: await suggest(owner) })),

  'GET /moderation/corrections': moderatorOnly(),
  'PUT /moderation/corrections/:id': moderatorOnly(async ({ owner }) => ({
    params: await suggest(owner),
    body: { status: 'accepted' },
  })),
};
