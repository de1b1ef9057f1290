import { inboxApi } from '@cengia/core/inbox';

import type { Feature } from '../feature';
import { clearOldNotices, forgetNotices, markRead, noticeSource } from './queries';

export const inboxFeature: Feature = {
  serve(api) {
    api.write(inboxApi.markRead, ({ caller, body }) => {
      markRead(api.ctx, caller.id, body.ids);

      return {};
    });
  },

  records: { notice: noticeSource },
  forget: forgetNotices,
  tidy: clearOldNotices,
};
