import { moderationApi } from '@cengia/core/moderation';

import type { Feature } from '../feature';
import { reportedItems } from './queue';
import { applyVerdict } from './verdicts';

export const moderationFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(moderationApi.queue, ({ query }) => reportedItems(ctx, query.cursor));

    api.write(moderationApi.decide, ({ body }) => {
      applyVerdict(ctx, body);

      return {};
    });
  },
};
