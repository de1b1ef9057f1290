import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { hiddenItemSchema, reportedItemSchema, verdictSchema } from './schema';

export const moderationApi = {
  queue: {
    method: 'GET',
    path: '/moderation/queue',
    summary: 'The items with open reports, longest waiting first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(reportedItemSchema),
  },
  hidden: {
    method: 'GET',
    path: '/moderation/hidden',
    summary:
      'What moderators have hidden, latest first. The verdict `dismiss` brings an item back.',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(hiddenItemSchema),
  },
  decide: {
    method: 'POST',
    path: '/moderation/verdicts',
    summary: "Close an item's reports: hide it, or dismiss them and restore it with its points",
    access: 'moderator',
    body: verdictSchema,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
