import { conditionApi, newConditionReportSchema } from '@cengia/core/conditions';
import { idParams } from '@cengia/core/fields';

import { type RecordKey, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `conditionReport:${id}`;
}

export const conditionKinds = {
  createConditionReport: writeKind({
    payload: newConditionReportSchema,
    effect: 'create',
    target,
    subject: ({ routeId }) => ({ routeId }),
    apply: (report, draft, made) => draft.add('conditionReport', report.id, { ...report, ...made }),
    send: (body, call) => call(conditionApi.create, { body }),
    resend: (lost) => lost.created('conditionReport', (report) => report),
  }),

  removeConditionReport: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: async ({ id }, draft) => ({
      routeId: (await draft.get('conditionReport', id))?.routeId,
    }),
    apply: ({ id }, draft) => draft.remove('conditionReport', id),
    send: (params, call) => call(conditionApi.remove, { params }),
    resend: (lost) => lost.removed('conditionReport', (id) => ({ id })),
  }),
};
