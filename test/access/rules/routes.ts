import { editLogApi } from '@cengia/core/moderation';
import { routeApi } from '@cengia/core/routes';

import { aNewRoute } from '../../support/corrections';
import { TRIDENTINA } from '../../support/factories';
import { anyone, moderatorOnly, type Rules } from '../rule';

export const rules: Rules = {
  'GET /routes': anyone(() => ({ query: { since: '2999-01-01T00:00:00Z' } })),
  'GET /routes/:id': anyone(() => ({ params: TRIDENTINA })),

  'POST /moderation/questions': moderatorOnly(() => ({
    body: { id: TRIDENTINA.id, changes: { gainM: 1 } },
  })),

  'GET /routes/:id/edits': moderatorOnly(() => ({ params: TRIDENTINA })),

  'POST /routes/:id/edits/:editId/revert': moderatorOnly(async ({ moderator: { call } }) => {
    const params = await call(routeApi.create, { body: aNewRoute() });
    await call(routeApi.edit, { params, body: { gainM: 1 } });
    const { items } = await call(editLogApi.list, { params, query: {} });

    return { params: { id: params.id, editId: items[0].id }, body: {} };
  }),

  'POST /routes/:id/merge': moderatorOnly(async ({ moderator: { call } }) => ({
    params: await call(routeApi.create, { body: aNewRoute() }),
    body: { into: (await call(routeApi.create, { body: aNewRoute() })).id },
  })),
};
