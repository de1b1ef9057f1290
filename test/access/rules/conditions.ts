import { conditionApi } from '@cengia/core/conditions';

import { aConditionReport } from '../../support/conditions';
import { TRIDENTINA } from '../../support/factories';
import { anyMember, anyone, moderatorOnly, ownerOnly, type Rules } from '../rule';

export const rules: Rules = {
  'GET /routes/:id/conditions': anyone(() => ({ params: TRIDENTINA })),
  'POST /conditions': anyMember(() => ({ body: aConditionReport() })),
  'DELETE /conditions/:id': ownerOnly(async ({ owner }) => ({
    params: await owner.call(conditionApi.create, { body: aConditionReport() }),
  })),
  'POST /moderation/conditions': moderatorOnly(async ({ owner }) => {
    const { id } = await owner.call(conditionApi.create, { body: aConditionReport() });

    return { body: { id, source: 'conditionReport' } };
  }),
};
