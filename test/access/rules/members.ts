import { randomUUID } from 'node:crypto';

import { anyMember, anyone, type Rules } from '../rule';

export const rules: Rules = {
  'GET /me': anyMember(),
  'PUT /me': anyMember(() => ({ body: { displayName: 'Ada' } })),
  'DELETE /me': anyMember(),
  'GET /sync': anyMember(),
  'POST /notices/read': anyMember(() => ({ body: { ids: [randomUUID()] } })),

  'GET /users/:id': anyone(({ owner }) => ({ params: owner })),
  'GET /users/:id/activity': anyone(({ owner }) => ({ params: owner })),
  'GET /rankings': anyone(),
};
