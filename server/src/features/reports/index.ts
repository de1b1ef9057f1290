import { reportApi } from '@cengia/core/reports';

import type { Feature } from '../feature';
import { createReport, forgetReports, ownReport } from './queries';

export const reportsFeature: Feature = {
  serve(api) {
    api.write(reportApi.create, ({ caller, body }) => createReport(api.ctx, caller.id, body));
  },

  records: { report: ownReport.load },
  forget: forgetReports,
};
