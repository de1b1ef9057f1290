import { randomUUID } from 'node:crypto';

import { aCheckIn } from '../../support/factories';
import { beginImport } from '../../support/imports';
import { anyMember, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'POST /imports': anyMember(() => ({ body: { id: randomUUID(), name: 'climbs.csv' } })),
  'POST /imports/:id/climbs': ownerOnly(async ({ owner }) => ({
    params: await beginImport(owner),
    body: { checkIns: [aCheckIn()] },
  })),
  'DELETE /imports/:id': ownerOnly(async ({ owner }) => ({ params: await beginImport(owner) })),
};
