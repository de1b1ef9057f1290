import { doneSchema, type Endpoints } from '../api';
import { noticeIdsSchema } from './schema';

export const inboxApi = {
  markRead: {
    method: 'POST',
    path: '/notices/read',
    summary: "Mark notices as read. Ids that are not in the member's inbox are passed over.",
    access: 'member',
    body: noticeIdsSchema,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
