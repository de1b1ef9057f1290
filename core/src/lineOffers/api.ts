import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import {
  lineOfferSchema,
  newLineOfferSchema,
  offerDecisionSchema,
  OPEN_OFFERS_MAX,
  waitingOfferSchema,
} from './schema';

export const lineOfferApi = {
  create: {
    method: 'POST',
    path: '/line-offers',
    summary: `Offer a line of the whole day to a route that lacks one. A member can have ${OPEN_OFFERS_MAX} waiting.`,
    access: 'member',
    body: newLineOfferSchema,
    reply: lineOfferSchema,
  },
  withdraw: {
    method: 'DELETE',
    path: '/line-offers/:id',
    summary: "Withdraw an offer. A line that has been accepted stays the route's.",
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  waiting: {
    method: 'GET',
    path: '/moderation/line-offers',
    summary: 'The open offers of lines, longest waiting first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(waitingOfferSchema),
  },
  decide: {
    method: 'PUT',
    path: '/moderation/line-offers/:id',
    summary: "Make an offered line its route's track, or decline it. Its author is told.",
    access: 'moderator',
    params: idParams,
    body: offerDecisionSchema,
    reply: lineOfferSchema.pick({ id: true, status: true }),
  },
} as const satisfies Endpoints;
