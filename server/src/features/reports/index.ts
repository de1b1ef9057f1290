import { reportApi } from '@cengia/core/reports';

import { reports } from '../../tables/reports';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import { createReport, forgetReports } from './queries';

export const reportsFeature: Feature = {
  serve(api) {
    api.write(reportApi.create, ({ caller, body }) => createReport(api.ctx, caller.id, body));
  },

  records: { report: ownRow(reports, reports.reporterId, reports.id) },
  forget: forgetReports,
};
