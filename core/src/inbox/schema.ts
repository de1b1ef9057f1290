import { z } from 'zod';

import { day, instant, routeId } from '../fields';
import { ANSWERS } from '../outings';
import { REPORT_TARGETS } from '../reports';
import { HAZARDS } from '../routes';
import { BADGE_CODES } from '../scores';

export const NOTICE_KEPT_DAYS = 90;
export const NOTICES_PER_WRITE = 200;

const noticeId = z.string().min(1).max(100);

const ofOuting = z.object({ outingId: z.string(), routeId, date: day });

/** What happened, as facts: the phone puts it into the member's language. */
const newsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('route_closed'), routeId }),
  ofOuting.extend({
    kind: z.literal('outing_warning'),
    warning: z.enum(['closed', 'retired', ...HAZARDS]),
  }),
  ofOuting.extend({
    kind: z.literal('outing_changed'),
    /** `rearranged` is a change of routes, times or meeting place. `removed` is the member. */
    change: z.enum(['planned', 'moved', 'rearranged', 'cancelled', 'resumed', 'removed']),
  }),
  /** With no answer, someone has come by the link. */
  ofOuting.extend({ kind: z.literal('outing_answered'), answer: z.enum(ANSWERS).nullable() }),
  z.object({ kind: z.literal('badge_earned'), code: z.enum(BADGE_CODES) }),
  z.object({ kind: z.literal('photo_liked'), photoId: z.string(), routeId }),
  z.object({ kind: z.literal('group_joined'), groupId: z.string(), groupName: z.string() }),
  z.object({
    kind: z.literal('group_changed'),
    /** The member was removed from it, has inherited it, or its owner has deleted it. */
    change: z.enum(['removed', 'inherited', 'deleted']),
    groupId: z.string(),
    groupName: z.string(),
  }),
  z.object({ kind: z.literal('correction_decided'), routeId, accepted: z.boolean() }),
  z.object({ kind: z.literal('line_decided'), routeId, accepted: z.boolean() }),
  z.object({
    kind: z.literal('proposal_decided'),
    ownRouteId: z.string(),
    name: z.string(),
    /** The route that it has become, unless it was declined. */
    routeId: routeId.optional(),
  }),
  z.object({
    kind: z.literal('content_hidden'),
    targetType: z.enum(REPORT_TARGETS),
    routeId: routeId.optional(),
  }),
]);
export type News = z.infer<typeof newsSchema>;
export type NewsKind = News['kind'];

export const NEWS_KINDS: NewsKind[] = newsSchema.options.map(({ shape }) => shape.kind.value);

export const noticeSchema = z.object({
  id: noticeId,
  news: newsSchema,
  /** The member who did it, where one did. */
  actorId: z.string().nullish(),
  actorName: z.string().nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeIdsSchema = z.object({ ids: z.array(noticeId).min(1).max(NOTICES_PER_WRITE) });

/** A notice that comes by push. `to` is the token that the phone registered. */
export const pushMessageSchema = z.object({ to: z.string(), notice: noticeSchema });
