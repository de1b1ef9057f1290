import { conditionApi } from '@cengia/core/conditions';

import { aConditionReport } from '../../support/conditions';
import { TRIDENTINA } from '../../support/factories';
import { anyMember, anyone, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'GET /routes/:id/conditions': anyone(() => ({ params: TRIDENTINA })),
  'POST /conditions': anyMember(() => ({ body: aConditionReport() })),
  'DELETE /conditions/:id': ownerOnly(async ({ owner }) => ({
    params: await owner.call(conditionApi.create, { body: aConditionReport() }),
  })),
};
