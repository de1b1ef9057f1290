import { moderationApi } from '@cengia/core/moderation';
import { reportApi } from '@cengia/core/reports';

import type { Feature } from '../feature';
import { reportRecords } from '../posts/reports';
import { reportedItems } from './queue';
import { createReport, withdrawReports } from './reporting';
import { applyVerdict } from './verdicts';

export const moderationFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(reportApi.create, ({ caller, body }) => createReport(ctx, caller.id, body));

    api.handle(moderationApi.queue, ({ query }) => reportedItems(ctx, query.cursor));

    api.act(moderationApi.decide, ({ body }) => applyVerdict(ctx, body));
  },

  records: [reportRecords],
  leave: withdrawReports,
};
