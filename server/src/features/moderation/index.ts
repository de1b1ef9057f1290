import { conditionApi } from '@cengia/core/conditions';
import { moderationApi } from '@cengia/core/moderation';
import { reportApi } from '@cengia/core/reports';

import type { Feature } from '../feature';
import { dropReports, reportRecords } from '../posts/reports';
import { hiddenItems, reportedItems } from './queue';
import { createReport, withdrawReports } from './reporting';
import { applyVerdict } from './verdicts';

export const moderationFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(reportApi.create, ({ caller, body }) => createReport(ctx, caller.id, body));

    api.handle(moderationApi.queue, ({ query }) => reportedItems(ctx, query.cursor));

    api.handle(moderationApi.hidden, ({ query }) => hiddenItems(ctx, query.cursor));

    api.act(moderationApi.decide, ({ body }) => applyVerdict(ctx, body));

    api.act(conditionApi.hide, ({ body }) =>
      applyVerdict(ctx, { targetType: 'conditions', targetId: body.id, action: 'hide' }),
    );
  },

  records: [reportRecords],
  forget: (ctx, userId) => dropReports(ctx, { targetType: 'profile', targetId: userId }),
  leave: withdrawReports,
};
