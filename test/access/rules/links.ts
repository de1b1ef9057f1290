import { randomUUID } from 'node:crypto';

import { listApi } from '@cengia/core/lists';

import { TRIDENTINA } from '../../support/factories';
import { startGroup } from '../../support/groups';
import { alikeForAll, anyone, type Rules } from '../rule';

export const rules: Rules = {
  'GET /route/:id': anyone(() => ({ params: TRIDENTINA })),
  'GET /massif/:id': anyone(() => ({ params: { id: 'sella' } })),
  'GET /group/join/:id': anyone(async ({ owner }) => ({
    params: { id: (await startGroup(owner)).inviteCode },
  })),
  'GET /outing/join/:id': anyone(() => ({ params: { id: 'any-code' } })),

  // A page knows no sign-in, so a private list is closed to its owner too.
  'GET /list/:id': alikeForAll(403, async ({ owner }) => ({
    params: await owner.call(listApi.create, { body: { id: randomUUID(), name: 'Summer' } }),
  })),

  'GET /signed-in': anyone(),
  'GET /link-preview.png': anyone(),
};
