import { inboxApi, noticeIdsSchema } from '@cengia/core/inbox';

import { writeKind } from './kind';

export const noticeKinds = {
  readNotices: writeKind({
    payload: noticeIdsSchema,
    effect: 'change',
    // Nothing makes a notice unread again, so these writes need no order among themselves.
    target: ({ ids }) => `notice:${ids[0]}`,
    async apply({ ids }, draft) {
      for (const id of ids) await draft.patch('notice', id, { read: true });
    },
    send: (body, call) => call(inboxApi.markRead, { body }),
    resend: (lost) => lost.edited('notice', ['read'], ({ id }) => ({ ids: [id] })),
  }),
};
