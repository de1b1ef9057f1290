import { randomUUID } from 'node:crypto';

import { TRIDENTINA } from '../../support/factories';
import { addOwnRoute, climbOwnRoute } from '../../support/ownRoutes';
import { anyMember, moderatorOnly, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'POST /own-routes': anyMember(() => ({ body: { id: randomUUID(), name: 'Test gorge' } })),
  'PUT /own-routes/:id': ownerOnly(async ({ owner }) => ({
    params: await addOwnRoute(owner),
    body: { proposed: true },
  })),
  'DELETE /own-routes/:id': ownerOnly(async ({ owner }) => ({ params: await addOwnRoute(owner) })),

  'POST /own-climbs': ownerOnly(async ({ owner }) => ({
    body: { id: randomUUID(), ownRouteId: (await addOwnRoute(owner)).id, date: '2024-07-06' },
  })),
  'PUT /own-climbs/:id': ownerOnly(async ({ owner }) => ({
    params: await climbOwnRoute(owner, await addOwnRoute(owner)),
    body: { rating: 4 },
  })),
  'DELETE /own-climbs/:id': ownerOnly(async ({ owner }) => ({
    params: await climbOwnRoute(owner, await addOwnRoute(owner)),
  })),

  'GET /moderation/proposals': moderatorOnly(),
  'PUT /moderation/proposals/:id': moderatorOnly(async ({ owner }) => ({
    params: await addOwnRoute(owner, { proposed: true }),
    body: { routeId: TRIDENTINA.id },
  })),
};
