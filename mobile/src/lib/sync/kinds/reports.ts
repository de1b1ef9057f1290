import { newReportSchema, reportApi } from '@cengia/core/reports';

import { writeKind } from './kind';
import { unlessGone } from './unlessGone';

export const reportKinds = {
  createReport: writeKind({
    payload: newReportSchema,
    effect: 'create',
    target: ({ id }) => `report:${id}`,
    apply: (report, draft, { userId: reporterId, createdAt }) =>
      draft.add('report', report.id, { ...report, reporterId, createdAt, status: 'open' }),
    send: (body, call) => unlessGone(call(reportApi.create, { body })),
    resend: (lost) => lost.created('report', (report) => report.status !== 'dismissed' && report),
  }),
};
