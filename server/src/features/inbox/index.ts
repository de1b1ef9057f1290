import { inboxApi } from '@cengia/core/inbox';

import { inSteps } from '../../db/transaction';
import type { Feature } from '../feature';
import { catchUpClosures } from './closures';
import { clearOldNotices, markRead, noticeRecords } from './queries';

export const inboxFeature: Feature = {
  serve(api) {
    api.act(inboxApi.markRead, ({ caller, body }) => markRead(api.ctx, caller.id, body.ids));
  },

  records: [noticeRecords],
  catchUp: catchUpClosures,
  tidy: (ctx) => inSteps(ctx.db, clearOldNotices(ctx)),
};
